import { describeRunCounts } from '@flipwright/core/leads';
import type { Command } from 'commander';
import { found } from '../infra/errors';
import type { WithServices } from '../infra/feature';
import { runLeadJob } from './run/job';

export function addLeadsCommand(program: Command, withServices: WithServices): void {
  program
    .command('leads')
    .description('import the inbox and find new leads for every buy box; a running server sends the digests')
    .option('--json', 'print the result as JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const run = found(await withServices((services) => runLeadJob(services, 'command')), 'run');
      console.log(json ? JSON.stringify(run) : describeRunCounts(run));
    });
}
