import { createInterface } from 'node:readline/promises';
import {
  describeContents,
  parsePlace,
  rowCountsSchema,
  type ColumnMapping,
  type ImportChoices,
  type LineReason,
} from '@flipwright/core/imports';
import type { Command } from 'commander';
import { printable } from '../../infra/command-line';
import { AppError } from '../../infra/errors';
import type { WithServices } from '../../infra/feature';
import type { Services } from '../../infra/services';
import { importFile, type ImportOutcome } from '../import-file';
import { previewFile } from '../preview';
import { localFile } from '../tables/table';
import { noRows } from '../tally';
import { describeObstacle, describePreview } from './describe';
import { importOptions } from './options';

interface Options extends Omit<ImportChoices, 'mapping'> {
  json?: boolean;
  dryRun?: boolean;
  map?: ColumnMapping;
}

interface FileResult extends Partial<ImportOutcome> {
  file: string;
  skipped: (LineReason & { file: string })[];
  error: string | null;
}

function progressPrinter(name: string): (share: number) => void {
  const { isTTY } = process.stderr;
  let printedAt = -Infinity;
  return (share) => {
    if (performance.now() - printedAt < (isTTY ? 100 : 2000)) return;
    printedAt = performance.now();
    process.stderr.write(`${printable(name)}: ${Math.floor(share * 100)}%${isTTY ? '\r' : '\n'}`);
  };
}

async function runFile(services: Services, path: string, options: Options): Promise<FileResult> {
  const { map: mapping, place, dateOrder, homeType } = options;
  const skipped: FileResult['skipped'] = [];
  try {
    const request = {
      file: await localFile(path),
      ownerId: null,
      choices: { mapping, place, dateOrder, homeType },
      onProgress: progressPrinter(path),
      onSkip: ({ line, reason }: LineReason) => void (options.json && skipped.push({ line, reason, file: path })),
    };
    const outcome = options.dryRun
      ? { preview: await previewFile(services, request), stored: null }
      : await importFile(services, request, { actorId: null });
    const { obstacle } = outcome.preview;
    return { file: path, ...outcome, skipped, error: obstacle && describeObstacle(obstacle) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { file: path, skipped: [], error: error.message };
  } finally {
    if (process.stderr.isTTY) process.stderr.clearLine(0);
  }
}

async function askForPlace(path: string): Promise<string | undefined> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`${path} names no place. Where are its homes (such as Milwaukee, WI)? `);
  terminal.close();
  return parsePlace(answer) ? answer : undefined;
}

function headingOf({ file, preview, stored, error }: FileResult): string {
  if (error || !preview?.report) return `${file}: not imported`;
  if (stored?.isUnchanged) return `${file}: imported before, so nothing changed`;
  return `${file}: ${stored ? 'imported' : 'would import'} ${describeContents(preview.report)}`;
}

function asJson(results: FileResult[], dryRun: boolean): object {
  const totals = noRows();
  const reports = results.flatMap(({ preview }) => preview?.report ?? []);
  for (const report of reports) for (const name of rowCountsSchema.keyof().options) totals[name] += report[name];
  return {
    ...totals,
    skipped: results.flatMap(({ skipped }) => skipped),
    warnings: reports.flatMap(({ warnings }) => warnings),
    dryRun,
    files: results.map(({ file, preview, stored, error }) => ({
      file,
      error,
      datasetId: stored?.dataset.id ?? null,
      unchanged: stored?.isUnchanged ?? false,
      mapping: preview?.mapping,
      ...preview?.report,
    })),
  };
}

async function importFiles(services: Services, paths: string[], options: Options): Promise<void> {
  const results: FileResult[] = [];
  let mayAsk = process.stdin.isTTY && process.stderr.isTTY;
  let { place } = options;
  for (const path of paths) {
    let result = await runFile(services, path, { ...options, place });
    if (mayAsk && result.preview?.obstacle?.choice === 'place') {
      mayAsk = false;
      place = await askForPlace(path);
      if (place) result = await runFile(services, path, { ...options, place });
    }
    results.push(result);
    const { preview, error } = result;
    const showsColumns = Boolean(options.dryRun || error || preview?.report?.missingColumns.length);
    if (preview && !options.json) console.log(describePreview(headingOf(result), preview, showsColumns));
    if (error) console.error(printable(`flipwright: ${path}: ${error}`));
  }
  if (options.json) console.log(JSON.stringify(asJson(results, options.dryRun ?? false)));
  if (results.some(({ error }) => error)) process.exitCode = 1;
}

export function addImportCommand(program: Command, withServices: WithServices): void {
  const command = program
    .command('import')
    .description('import sales, listings or parcel points for everyone, from CSV, TSV, XLSX or JSON')
    .argument('<file...>')
    .action((paths: string[], options: Options) => withServices((services) => importFiles(services, paths, options)));
  for (const option of importOptions()) command.addOption(option);
}
