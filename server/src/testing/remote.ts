import { openTestServer, type TestServer } from './server';

// Runs test servers for the app's tests, whose React Native environment cannot hold one.
let server: TestServer;

const commands: Record<string, (...args: never[]) => unknown> = {
  async open(options: Parameters<typeof openTestServer>[0]) {
    server = await openTestServer({ backgroundJobs: true, ...options });
    return server.url;
  },
  close: () => server.close(),
  addUser: (account: Parameters<TestServer['addUser']>[0]) => server.addUser(account),
  async run(file: string, name: string, ...args: unknown[]) {
    const helpers = await import(new URL(`../${file}.ts`, import.meta.url).href);
    return helpers[name](server, ...args);
  },
};

process.on('disconnect', () => process.exit());
process.on('message', async ({ command, args }: { command: string; args: never[] }) => {
  try {
    process.send!({ result: await commands[command]!(...args) });
  } catch (error) {
    process.send!({ error: (error as Error).stack });
  }
});
