import { Command } from 'commander';
import { vi } from 'vitest';
import type { TestServer } from '../../testing/server';
import { addAccountCommands } from '../commands';

/** Runs one of the accounts' commands on the server's data, and gives what it printed. */
export async function runCommand({ services }: TestServer, ...words: string[]) {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const program = new Command();
  addAccountCommands(program, (work) => work(services));
  try {
    await program.parseAsync(words, { from: 'user' });
    return printed.mock.calls.join('\n');
  } finally {
    vi.restoreAllMocks();
  }
}
