#!/usr/bin/env node
import { Command, Option } from 'commander';
import { FEATURES } from '../features';
import { asAppError, rootCause, systemCode } from '../infra/errors';
import { serveDemo } from './demo';
import { DEFAULT_DEMO_FOLDER } from './demo-folder';
import { limitHeapGrowth } from './heap-growth';
import { serve } from './serve';
import { withServices } from './with-services';

limitHeapGrowth('command');

const program = new Command('flipwright').description('Comps, after-repair value, leads and loans for home flippers');
program
  .command('serve')
  .description('serve the API and the web app')
  .addOption(
    new Option('--demo [folder]', 'use a separate, filled data folder, and print sign-ins for each role').preset(
      DEFAULT_DEMO_FOLDER,
    ),
  )
  .action(({ demo }: { demo?: string }) => (demo === undefined ? withServices(serve) : serveDemo(demo)));
for (const feature of FEATURES) feature.addCommands?.(program, withServices);

// A reader that has seen enough, such as `head`, must not cut a command's work short.
process.stdout.on('error', (error) => {
  if (systemCode(error) !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  const { code, message } = asAppError(error);
  console.error(code === 'internal' ? rootCause(error) : `flipwright: ${message}`);
  process.exitCode = 1;
}
