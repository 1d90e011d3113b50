import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TestClient } from '../testing/client';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

export type Environment = Record<string, string | undefined>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The built server, as an operator runs it. Its log is collected, unless it goes to a file. */
export async function startServerProcess(environment: Environment, logFile?: number) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { PORT: '0', LOG_LEVEL: 'debug', ...environment },
    stdio: ['ignore', 'pipe', logFile ?? 'pipe'],
  });
  const exit = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exit);
  onTestFinished(kill);
  const log: string[] = [];
  if (child.stderr) createInterface(child.stderr).on('line', (line) => log.push(line));

  for await (const line of createInterface(child.stdout!)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) return { url, child, log, kill, as: ({ token }: { token: string }) => new TestClient(url, token) };
  }
  throw new Error(`The server did not start:\n${log.join('\n')}`);
}

/** Looks often enough to catch work in the middle. */
export async function until<T>(what: string, look: () => Promise<T> | T, everyMs = 2): Promise<NonNullable<T>> {
  for (const deadline = performance.now() + 120_000; performance.now() < deadline; await sleep(everyMs)) {
    const seen = await look();
    if (seen) return seen;
  }
  throw new Error(`Gave up waiting until ${what}`);
}
