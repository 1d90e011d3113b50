import { formatDate } from '@flipwright/core/calendar';
import { formatCount } from '@flipwright/core/money';
import type { Dataset } from '@flipwright/core/properties';
import { InvalidArgumentError, type Command } from 'commander';
import { printable } from '../../infra/command-line';
import type { WithServices } from '../../infra/feature';
import { listDatasets } from '../../properties/datasets';
import { removeMarketData } from '../market-data';

function lineOf({ id, name, counts, places, lastSaleDate }: Dataset): string {
  const sales = formatCount(counts.sales, 'sale') + (lastSaleDate ? ` to ${formatDate(lastSaleDate)}` : '');
  return printable(`${id}  ${name}: ${sales}, ${formatCount(counts.listings, 'open listing')}; ${places.join(', ')}`);
}

function datasetId(text: string): number {
  if (!/^\d{1,15}$/.test(text)) throw new InvalidArgumentError('Give the number that "flipwright datasets" shows.');
  return Number(text);
}

export function addDatasetsCommand(program: Command, withServices: WithServices): void {
  program
    .command('datasets')
    .description('list the datasets that serve everyone')
    .option('--remove <id>', 'remove one first', datasetId)
    .option('--json', 'print the list as JSON')
    .action(({ remove, json }: { remove?: number; json?: boolean }) =>
      withServices(async (services) => {
        if (remove !== undefined) await removeMarketData(services, { id: remove, ownerId: null }, null);
        const datasets = await listDatasets(services, null);
        console.log(json ? JSON.stringify({ datasets }) : datasets.map(lineOf).join('\n') || 'There are no datasets.');
      }),
    );
}
