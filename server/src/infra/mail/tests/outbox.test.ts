import * as api from '@flipwright/core/api/staff';
import { DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import { openServices } from '../../../open-services';
import { sweepJob } from '../../../staff/sweep';
import { scratchStorage } from '../../../testing/scratch-storage';
import type { TestServer } from '../../../testing/server';
import { startTestServer } from '../../../testing/vitest';
import { HOUR_MS, MINUTE_MS } from '../../clock';
import { JobRunner } from '../../jobs/runner';
import { outbox } from '../../schema';
import type { Services } from '../../services';
import { readSettings } from '../../settings';
import type { Letter } from '../letter';
import { queueMail } from '../outbox';
import { startRelay } from './relay';

const TO = { userId: null, email: 'reader@example.com' };
const LETTER: Letter = { subject: 'Hello', paragraphs: ['A private paragraph.'] };

const send = (services: Services, letter = LETTER) =>
  services.db.transaction((tx) => queueMail(services, tx, TO, letter));

async function useUpRetries(server: TestServer) {
  for (let attempt = 0; attempt < 4; attempt++) {
    await server.runJobs({ allowFailures: true });
    server.advanceClock(HOUR_MS);
  }
}

test('mail goes out once if its transaction commits, and never if it does not', async () => {
  const server = await startTestServer();
  const { services } = server;
  const undone = services.db.transaction(async (tx) => {
    await queueMail(services, tx, TO, { ...LETTER, subject: 'Undone' });
    throw new Error('rolled back');
  });
  await expect(undone).rejects.toThrow('rolled back');
  await send(services);
  await server.runJobs();
  server.advanceClock(DAY_MS);
  await server.runJobs();
  expect(server.sentMail).toMatchObject([{ to: TO.email, subject: 'Hello', text: 'A private paragraph.' }]);
  expect(await services.db.read.$count(outbox)).toBe(0);
});

test('a failed send is retried after 1, 10 and 60 minutes, and then no more', async () => {
  const messageIds: unknown[] = [];
  const server = await startTestServer({
    parts: { mailer: { send: ({ messageId }) => Promise.reject(new Error(`down ${messageIds.push(messageId)}`)) } },
  });
  await send(server.services);
  const triesSoFar = [];
  for (const minutes of [0, 0.5, 0.5, 9, 1, 59, 1, 10_000]) {
    server.advanceClock(minutes * MINUTE_MS);
    await server.runJobs({ allowFailures: true });
    triesSoFar.push(messageIds.length);
  }
  expect(triesSoFar).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
  expect(new Set(messageIds).size).toBe(1);

  server.advanceClock(api.FAILED_MAIL_DAYS * DAY_MS);
  await sweepJob.run(server.services, null);
  expect(await server.services.db.read.$count(outbox)).toBe(0);
});

test('an admin sees what a real relay refused, without its body, and sends it again', async () => {
  const relay = await startRelay();
  const server = await startTestServer({ environment: { SMTP_URL: relay.url } });
  const admin = await server.addUser({ role: 'admin' });
  relay.isRefusing = true;
  await send(server.services);
  await send(server.services, { ...LETTER, subject: 'Unwanted' });
  await useUpRetries(server);

  const listed = await admin.call(api.listUndeliveredMail, {});
  expect(listed).toMatchObject({ hasRelay: true, failedCount: 2, waitingCount: 0 });
  expect(listed.mail[0]).toMatchObject({
    recipient: TO.email,
    attempts: 4,
    lastError: expect.stringContaining('Mailbox unavailable'),
  });
  expect(JSON.stringify(listed)).not.toMatch(/private|p@ss|p%40ss/);

  relay.isRefusing = false;
  await admin.call(api.discardMail, { id: listed.mail.find(({ subject }) => subject === 'Unwanted')!.id });
  expect(await admin.call(api.retryMail, {})).toEqual({ count: 1 });
  expect(await admin.call(api.retryMail, {})).toEqual({ count: 0 });
  await server.runJobs();
  expect(relay.received).toMatchObject([{ recipients: [TO.email], source: expect.stringContaining('Subject: Hello') }]);
  expect((await admin.call(api.listUndeliveredMail, {})).mail).toEqual([]);
});

test('queued mail survives a restart', async ({ onTestFinished }) => {
  const [relay, storage] = [await startRelay(), await scratchStorage()];
  onTestFinished(storage.remove);
  const settings = readSettings({ ...storage.environment, SMTP_URL: relay.url });
  const before = await openServices(settings);
  await before.db.migrate();
  await send(before);
  await before.db.close();

  const after = await openServices(settings);
  await new JobRunner(after).drain().finally(() => after.db.close());
  expect(relay.received).toHaveLength(1);
});

test('with no relay, what would send mail still works and nothing piles up', async () => {
  const server = await startTestServer({ environment: { SMTP_URL: '' } });
  const admin = await server.addUser({ role: 'admin' });
  expect(await admin.call(api.inviteStaff, { email: TO.email, role: 'expert' })).toMatchObject({ isMailed: false });
  await server.runJobs();
  expect(await admin.call(api.listUndeliveredMail, {})).toEqual({
    hasRelay: false,
    waitingCount: 0,
    failedCount: 0,
    mail: [],
  });
});

test('line breaks in what a user typed add no header and no recipient', async () => {
  const relay = await startRelay();
  const server = await startTestServer({ environment: { SMTP_URL: relay.url } });
  await send(server.services, {
    subject: 'Hi\r\nBcc: other@example.com\r\n\r\nInjected',
    paragraphs: ['one\r\n.\r\nRCPT TO:<other@example.com>\r\ntwo'],
  });
  await server.runJobs();
  expect(relay.received).toMatchObject([{ recipients: [TO.email], source: expect.stringContaining('two') }]);
  const [headers] = relay.received[0]!.source.split('\r\n\r\n');
  expect(headers).not.toMatch(/^Bcc:/im);
  expect(headers).toMatch(/^Content-Type: multipart\/alternative/m);
});

test('markup in any part of a letter stays text in its HTML', async () => {
  const server = await startTestServer();
  const typed = '"><script>alert(1)</script>';
  const link = { label: typed, url: `https://example.com/${typed}` };
  await send(server.services, {
    subject: typed,
    paragraphs: [typed],
    items: [{ ...link, detail: typed }],
    action: link,
    footer: typed,
  });
  await server.runJobs();
  const { html, text } = server.sentMail[0]!;
  expect(html).not.toContain('<script');
  expect(html.split('&quot;&gt;&lt;script&gt;')).toHaveLength(8);
  expect(text).toContain(typed);
});
