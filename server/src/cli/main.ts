import { Command } from 'commander';
import { FEATURES } from '../features';
import { asAppError, rootCause } from '../infra/errors';
import { serve } from './serve';
import { withServices } from './with-services';

const program = new Command('flipwright').description('Comps, after-repair value, leads and loans for home flippers');
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => withServices(serve));
for (const feature of FEATURES) feature.addCommands?.(program, withServices);

try {
  await program.parseAsync();
} catch (error) {
  const { code, message } = asAppError(error);
  console.error(code === 'internal' ? rootCause(error) : `flipwright: ${message}`);
  process.exitCode = 1;
}
