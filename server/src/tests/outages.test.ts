import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { getMarketData, uploadFile } from '@flipwright/core/api/imports';
import { uploadDocument } from '@flipwright/core/api/loans';
import { listUndeliveredMail } from '@flipwright/core/api/staff';
import { saveDeal } from '@flipwright/core/api/deals';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import { createLogger } from '../infra/logger';
import { smtpMailer } from '../infra/mail/mailer';
import { startRelay } from '../infra/mail/tests/relay';
import { readSettings } from '../infra/settings';
import { startDraft, submitInvented } from '../testing/loans';
import { startTestServer } from '../testing/vitest';
import { openRequest, rawRequestOf } from './raw-request';
import { until } from './server-process';

test('with a dead mail relay requests succeed, an admin sees why mail waits, and it goes out later', async () => {
  const dead = createServer((socket) => socket.destroy());
  await once(dead.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void dead.close());
  const SMTP_URL = `smtp://127.0.0.1:${(dead.address() as AddressInfo).port}`;
  const server = await startTestServer({ environment: { SMTP_URL } });
  const [member, admin] = [await server.addUser(), await server.addUser({ role: 'admin' })];
  await submitInvented(member);
  await server.runJobs({ allowFailures: true });
  const waiting = { attempts: 1, lastError: expect.stringMatching(/closed|ECONNRESET/) };
  expect(await admin.call(listUndeliveredMail, {})).toMatchObject({ waitingCount: 2, mail: [waiting, waiting] });

  const relay = await startRelay();
  server.services.mailer = await smtpMailer(relay.url);
  server.advanceClock(MINUTE_MS);
  await server.runJobs();
  const recipients = relay.received.flatMap((mail) => mail.recipients);
  expect(recipients.sort()).toEqual([admin.user.email, member.user.email]);
  expect(await admin.call(listUndeliveredMail, {})).toMatchObject({ waitingCount: 0, mail: [] });
});

test('a client that hangs up in the middle of a body is no server error, and leaves nothing behind', async () => {
  const log: { status: number }[] = [];
  const logger = createLogger(readSettings({}), { write: (line) => log.push(JSON.parse(line)) });
  const server = await startTestServer({ parts: { log: logger } });
  const member = await server.addUser();
  const document = { id: (await startDraft(member)).id, documentId: 'contract', kind: 'purchase_contract' };
  const sent = Buffer.alloc(5 * 2 ** 20, 'a,b\n');
  for (const [endpoint, input] of [
    [uploadFile, { fileName: 'homes.csv' }],
    [uploadDocument, document],
    [saveDeal, { id: 'half' }],
  ] as const)
    for (const start of [sent, sent.subarray(0, 10)]) {
      log.length = 0;
      const { path } = rawRequestOf(endpoint, input);
      const request = openRequest(member, endpoint, { path, headers: { 'content-length': String(sent.length + 1) } });
      request.write(start, () => request.socket?.end());
      await until('the request has ended', () => log.length > 0);
      expect(log).toMatchObject([{ status: 400 }]);
    }
  server.advanceClock(HOUR_MS);
  await server.runJobs();
  expect(await server.services.files.keys()).toEqual([]);
  expect((await member.call(getMarketData, {})).uploads).toEqual([]);
});
