import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inventTown, TYPICAL_HOME } from '@flipwright/core/valuation/testing';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, onTestFinished, test } from 'vitest';
import { WORKER_BUNDLE } from '../../paths';
import { seedMarket } from '../../testing/market';
import { scratchStorage } from '../../testing/scratch-storage';
import { recordOf } from '../../testing/valuation';
import { startTestServer } from '../../testing/vitest';
import { backtestSales, backtestText } from '../commands/backtest';
import { fileSource, storedSource, valueSubjects } from '../commands/value';

const town = inventTown({ homeCount: 200 });
const PLACE = { city: 'Larkfield', state: 'OH' };
const rowOf = ({ propertyId, ...facts }: { propertyId: string | null }) => ({
  id: propertyId,
  ...PLACE,
  address: '',
  ...facts,
});

async function folder() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  const path = environment.DATA_DIR;
  return {
    path,
    write(name: string, rows: object[]) {
      writeFileSync(join(path, name), stringify(rows, { header: true }));
      return join(path, name);
    },
    run: (...args: string[]) =>
      spawnSync(process.execPath, [join(WORKER_BUNDLE, '../cli.js'), ...args], {
        env: { ...process.env, DATA_DIR: join(path, 'data') },
        encoding: 'utf8',
      }),
  };
}

test('value prints a row for each subject, in order, blank where there is no value, and stores nothing', async () => {
  const { path, write, run } = await folder();
  const subjects = [
    { ...TYPICAL_HOME, propertyId: '007' },
    { ...TYPICAL_HOME, propertyId: 'far, away', lat: 45 },
    { ...TYPICAL_HOME, propertyId: 'no size', sqft: null },
    { ...TYPICAL_HOME, propertyId: '007' },
  ];
  const files = [
    '--sales',
    write('sales.csv', town.map(rowOf)),
    '--subjects',
    write('subjects.csv', subjects.map(rowOf)),
  ];
  const { stdout, stderr, status } = run('value', ...files);
  expect(status).toBe(0);
  expect(stdout.split('\n')[0]).toBe('id,compArv,asIs,asIsLow,asIsHigh,renovated,renovatedLow,renovatedHigh');
  const [, first, far, sizeless, repeated] = parse(stdout) as string[][];
  expect(first![0]).toBe('007');
  for (const cell of first!.slice(1)) expect(Math.abs(Number(cell) / 320_000 - 1)).toBeLessThan(0.4);
  expect([far, sizeless]).toEqual(['far, away', 'no size'].map((id) => [id, '', '', '', '', '', '', '']));
  expect(repeated).toEqual(first);
  expect(stderr).toMatch(/as of 2024-06-30[^]*Line 4 has no value/);
  expect(readdirSync(path).sort()).toEqual(['sales.csv', 'subjects.csv']);
});

test('a file with no usable sale is refused with what it needs', async () => {
  const { write, run } = await folder();
  const { status, stdout, stderr } = run('backtest', '--sales', write('homes.csv', [rowOf(TYPICAL_HOME)]));
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toContain('has no usable sale');
});

test.for([undefined, '2023-12-31'])(
  'stored sales value an address as a file values its facts (as of %s)',
  async (asOf) => {
    const server = await startTestServer();
    const { write } = await folder();
    await seedMarket(server, town.map(recordOf));
    const { salePrice: _price, saleDate: _date, ...subject } = town[0]!;
    const fromFile = await fileSource(write('sales.csv', town.map(rowOf)), server.services.clock.today(), asOf);
    const [expected] = await valueSubjects(write('facts.csv', [rowOf(subject)]), fromFile);
    const [row] = await valueSubjects(
      write('address.csv', [{ address: subject.address, ...PLACE }]),
      storedSource(server.services, asOf),
    );
    expect(expected!.values).not.toBeNull();
    expect(row).toEqual({ ...expected, id: '' });
  },
);

test('a backtest reports by price band and home type, with no figure from under 30 sales', async () => {
  const report = await backtestSales({ sales: town, isSample: true }, '2024-06-30', 4);
  const [all, ...parts] = report.groups;
  const bands = parts.filter(({ label }) => label.includes('$'));
  expect(bands.reduce((count, band) => count + band.saleCount, 0)).toBe(all!.saleCount);
  const text = backtestText(report);
  expect(text).toMatch(/All sales +\d+ +\d\.\d% +\d+\.\d% +−?\d\.\d% +\d+\.\d +[01]\.\d{3} +\d+\.\d%/);
  expect(text).toMatch(/Under \$\d+K +\d+ +too few[^]*Single family +\d+ +\d/);
  expect(text).toContain('prove nothing');
  await expect(backtestSales({ sales: town.slice(0, 50), isSample: false }, '2024-06-30', 4)).rejects.toThrow(
    'Too few sales',
  );
});
