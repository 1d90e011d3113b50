import { calendarDateSchema, type CalendarDate } from '@flipwright/core/calendar';
import { parseNumber, wholeNumberBetween } from '@flipwright/core/money';
import type { UsableSale } from '@flipwright/core/properties';
import type { Command } from 'commander';
import { Clock } from '../../infra/clock';
import { flag } from '../../infra/command-line';
import { csvDownload } from '../../infra/csv-download';
import type { WithServices } from '../../infra/feature';
import type { Services } from '../../infra/services';
import { readSales } from '../../properties/read-sales';
import { ensureSampleMarket } from '../../properties/sample/ensure';
import { listScopes } from '../../properties/scope';
import { backtestSales, backtestText } from './backtest';
import { readSalesFile } from './files';
import { fileSource, storedSource, valueSubjects, type ValuedRow } from './value';

const VALUE_COLUMNS: Record<string, (row: ValuedRow) => string | number | null> = {
  id: (row) => row.id,
  compArv: (row) => row.compArv,
  ...Object.fromEntries(
    (['asIs', 'renovated'] as const).flatMap((kind) => [
      [kind, (row: ValuedRow) => row.values?.[kind].value ?? null],
      [`${kind}Low`, (row: ValuedRow) => row.values?.[kind].low ?? null],
      [`${kind}High`, (row: ValuedRow) => row.values?.[kind].high ?? null],
    ]),
  ),
};

/** The shared real sales, or the sample market's where there are none. */
async function readStoredSales(services: Services): Promise<{ sales: UsableSale[]; isSample: boolean }> {
  const real = (await listScopes(services, null)).find((scope) => !scope.isSample);
  if (!real) await ensureSampleMarket(services);
  const [scope] = real ? [real] : await listScopes(services, null);
  return { sales: scope ? await readSales(services, scope) : [], isSample: !real };
}

interface SalesOptions {
  sales?: string;
  asOf?: CalendarDate;
}

export function addValuationCommands(program: Command, withServices: WithServices): void {
  const addCommand = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .option('--sales <file>', 'use these sales alone, and store nothing (default: the imported sales)')
      .option('--as-of <date>', 'ignore sales after YYYY-MM-DD', flag(calendarDateSchema, String));

  addCommand('value', 'print the comp ARV, as-is value and renovated value of each home in a file, as CSV')
    .requiredOption('--subjects <file>', 'the homes to value')
    .action(async ({ subjects, sales, asOf }: SalesOptions & { subjects: string }) => {
      const rows = sales
        ? await valueSubjects(subjects, await fileSource(sales, new Clock().today(), asOf))
        : await withServices(async (services) => {
            await ensureSampleMarket(services);
            return valueSubjects(subjects, storedSource(services, asOf));
          });
      // Programs read this, so it has plain line ends, and no byte-order mark, which decoding drops.
      process.stdout.write(
        new TextDecoder().decode(csvDownload('values.csv', VALUE_COLUMNS, rows).bytes).replaceAll('\r\n', '\n'),
      );
    });

  addCommand('backtest', 'measure both methods on the newest sales, by price band and home type')
    .option(
      '--quarters <count>',
      'how many of the newest quarters to test',
      flag(wholeNumberBetween(1, 12), parseNumber),
      4,
    )
    .option('--json', 'print JSON')
    .action(async ({ sales, asOf, quarters, json }: SalesOptions & { quarters: number; json?: boolean }) => {
      const market = sales
        ? { sales: await readSalesFile(sales), isSample: false }
        : await withServices(readStoredSales);
      const report = await backtestSales(market, asOf ?? new Clock().today(), quarters);
      console.log(json ? JSON.stringify(report, null, 2) : backtestText(report));
    });
}
