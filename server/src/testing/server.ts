import type { SendMailOptions } from 'nodemailer';
import { hashPassword } from '../accounts/password/hash';
import { startSession } from '../accounts/sessions';
import { createUser, type NewUser } from '../accounts/users';
import { Clock } from '../infra/clock';
import { JobRunner } from '../infra/jobs/runner';
import type { Services } from '../infra/services';
import { publicLink, readSettings } from '../infra/settings';
import { listen } from '../listen';
import { openServices } from '../open-services';
import { TestClient, TestUser } from './client';
import { scratchStorage } from './scratch-storage';

export const TEST_PASSWORD = 'a password for tests only';
const testPasswordHash = hashPassword(TEST_PASSWORD);

export interface TestServerOptions {
  /** Where the server's clock starts. By default it is the real time. */
  now?: string;
  /** Setting SMTP_URL, even to nothing, replaces the in-memory mailer. */
  environment?: Record<string, string>;
  parts?: Partial<Services>;
  /** Works the job queue all the time, as a real server does. Otherwise call `runJobs`. */
  backgroundJobs?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof openTestServer>>;

/** A real server on loopback with a database of its own, and no sample market. */
export async function openTestServer({ now, environment = {}, parts, backgroundJobs }: TestServerOptions = {}) {
  const storage = await scratchStorage();
  const defaults = { PORT: '0', LOG_LEVEL: 'error', MAP_TILE_URL: 'none', SMTP_URL: 'smtp://127.0.0.1:1' };
  const settings = readSettings({ ...defaults, ...storage.environment, ...environment });
  const sentMail: (Omit<SendMailOptions, 'to' | 'text' | 'html'> & { to: string; text: string; html: string })[] = [];
  const mailer = {
    send: async (mail: SendMailOptions) =>
      void sentMail.push({
        ...mail,
        to: (mail.to as { address: string }).address,
        text: String(mail.text),
        html: String(mail.html),
      }),
  };
  const clock = new Clock(now ? Date.parse(now) - Date.now() : 0);
  const services = await openServices(settings, { clock, ...(!('SMTP_URL' in environment) && { mailer }), ...parts });
  await services.db.migrate();
  const listener = await listen(services);
  const url = publicLink({ ...settings, PUBLIC_URL: undefined }, '');
  const jobFailures: unknown[] = [];
  const jobs = new JobRunner(services, backgroundJobs ? undefined : (error) => jobFailures.push(error));
  if (backgroundJobs) await jobs.start();
  let userCount = 0;

  return {
    url,
    services,
    sentMail,
    stranger: new TestClient(url),
    /** A signed-in user with a confirmed address and the test password. */
    async addUser(account: Partial<NewUser> = {}) {
      const label = `${account.role ?? 'member'}${++userCount}`;
      const profile = {
        email: `${label}@example.com`,
        name: `Test ${label}`,
        state: 'AZ',
        flipsCompleted: 0,
        emailConfirmed: true,
      };
      const passwordHash = await testPasswordHash;
      const user = await services.db.transaction((tx) =>
        createUser(services, tx, { ...profile, passwordHash, ...account }),
      );
      return new TestUser(url, (await startSession(services, user)).token, user);
    },
    advanceClock(milliseconds: number) {
      clock.offsetMs += milliseconds;
    },
    /** Runs every job that is due. A job's failure is thrown, unless it is expected. */
    async runJobs({ allowFailures = false } = {}) {
      await jobs.drain();
      const [failure] = jobFailures.splice(0);
      if (failure && !allowFailures) throw failure;
    },
    async close() {
      await Promise.all([listener.close(), jobs.stop()]);
      await services.db.close();
      await storage.remove();
    },
  };
}
