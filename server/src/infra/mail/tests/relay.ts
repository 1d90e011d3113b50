import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback, which asks for a password. */
export async function startRelay() {
  const relay = { url: '', isRefusing: false, received: [] as { recipients: string[]; source: string }[] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: (_address, _session, done) => done(relay.isRefusing ? new Error('Mailbox unavailable') : undefined),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const source = await text(stream).catch(() => null);
      if (source !== null) relay.received.push({ recipients, source });
      done();
    },
  });
  // A sender may be killed in the middle of a message.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  relay.url = `smtp://sender:p%40ss%20word@127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  return relay;
}
