import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { csvDownload, type CsvValue } from '../csv-download';

const cellsOf = (values: CsvValue[]) =>
  parse(Buffer.from(csvDownload('a.csv', { Key: () => 1, Value: (value: CsvValue) => value }, values).bytes), {
    bom: true,
  })
    .slice(1)
    .map(([, cell]) => cell);

test('text that a spreadsheet would run stays text', () => {
  const formulas = ['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1', '\t=1', '＝1'];
  expect(cellsOf(formulas)).toEqual(formulas.map((text) => `'${text}`));
});

test('other values are written as they are', () => {
  expect(cellsOf([-3180, 'Peña, "El Rey"\nUnit 2', null, true])).toEqual([
    '-3180',
    'Peña, "El Rey"\nUnit 2',
    '',
    'yes',
  ]);
});
