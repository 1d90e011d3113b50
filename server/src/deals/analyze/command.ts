import { calendarDateSchema, type CalendarDate } from '@flipwright/core/calendar';
import { holdMonthsSchema, targetSchema } from '@flipwright/core/deals';
import { costSchema, parseMoney, parseNumber, priceSchema } from '@flipwright/core/money';
import type { Command } from 'commander';
import { flag } from '../../infra/command-line';
import type { WithServices } from '../../infra/feature';
import { analyzeWith, type AnalyzeOptions } from './analysis';
import { openAddress } from './open-address';
import { analysisText } from './text';

const parsePercent = (typed: string): number | null => parseNumber(typed.replace(/%$/, ''));

export function addAnalyzeCommand(program: Command, withServices: WithServices): void {
  program
    .command('analyze')
    .description('find comps for an address and forecast the flip')
    .argument('<address...>', 'as you would type it in the app')
    .option('--purchase <dollars>', 'such as 200k or 200,000 (default: the list price)', flag(priceSchema, parseMoney))
    .option('--rehab <dollars>', 'the whole rehab (default: 0)', flag(costSchema, parseMoney))
    .option('--arv <dollars>', "your own after-repair value, in place of the comps'", flag(priceSchema, parseMoney))
    .option('--hold <months>', 'from purchase to sale (default: 6)', flag(holdMonthsSchema, parseNumber))
    .option(
      '--target-roi <percent>',
      'find the highest offer with this ROI',
      flag(targetSchema.shape.roiPct, parsePercent),
    )
    .option(
      '--target-profit <dollars>',
      'find the highest offer with this profit',
      flag(targetSchema.shape.profit, parseMoney),
    )
    .option('--as-of <date>', 'value the home as of YYYY-MM-DD', flag(calendarDateSchema, String))
    .option('--json', 'print JSON')
    .action(async (words: string[], options: AnalyzeOptions & { asOf?: CalendarDate; json?: boolean }) => {
      const worksheet = await withServices((services) => openAddress(services, words.join(' '), options.asOf));
      const analysis = analyzeWith(worksheet, options);
      console.log(options.json ? JSON.stringify(analysis, null, 2) : analysisText(analysis));
    });
}
