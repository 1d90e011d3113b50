import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AppError } from '../../infra/errors';
import { BYTES_WORTH_A_THREAD } from '../tables/delimited';
import { openTable } from '../tables/open-table';
import { fileOf, fixture, ONE_SALE, recordsOf, rowsOf } from './fixtures';
import { rowsXml, workbook } from './workbooks';

const SAVED_AS: Record<string, (rows: string[][]) => string | Uint8Array> = {
  semicolons: (rows) => stringify(rows, { delimiter: ';' }),
  tabs: (rows) => stringify(rows, { delimiter: '\t' }),
  'bars, quoted, with Windows line ends': (rows) =>
    stringify(rows, { delimiter: '|', quoted: true, record_delimiter: 'windows' }),
  'a byte-order mark before quotes': (rows) => stringify(rows, { bom: true, quoted: true }),
  'lower-case headers': ([header = [], ...rows]) => stringify([header.map((name) => name.toLowerCase()), ...rows]),
  'title rows': (rows) => stringify([['Sales report'], ['Printed', 'June'], [], ...rows]),
  'blank rows': (rows) => stringify(rows.flatMap((row) => [row, [], row.map(() => '')])),
  'a repeated header': (rows) => stringify([...rows.slice(0, 3), rows[0], ...rows.slice(3)]),
  'padded cells': (rows) => stringify(rows.map((row) => row.map((cell) => ` ${cell} `))),
};

describe.for(['redfin-sold.csv', 'homeharvest.csv', 'county-sales.csv', 'mls-grid.csv'])('%s', (name) => {
  test.for(Object.entries(SAVED_AS))('saved with %s gives the same records', async ([, save]) => {
    const rows = parse(fixture(name), { bom: true, relax_column_count: true });
    expect(await recordsOf(save(rows))).toEqual(await recordsOf(fixture(name)));
  });
});

test('where the bytes are cut into chunks changes nothing', async () => {
  const csv = `\ufeff${ONE_SALE.replace('Quill', 'Peña\n谷').replaceAll('\n', '\r\n')}`;
  for (const text of [csv, fixture('reso.json')])
    for (const size of [1, 7]) expect(await recordsOf(text, {}, size)).toEqual(await recordsOf(text));
});

test('a file large enough to be split on another thread gives the same rows, and the line of its damage', async () => {
  const rows = Array.from({ length: 50 }, (_, at) => [
    `${at + 1} Peña Ct`,
    at % 7 ? 3 : 'many',
    'two\nlines, "quoted"',
  ]);
  const csv = (padding: string) =>
    stringify([['address', 'beds', 'notes', 'x'], ...rows.map((row) => [...row, padding])]);
  const large = csv('x'.repeat(BYTES_WORTH_A_THREAD / rows.length + 1));
  expect(await rowsOf(large)).toEqual(await rowsOf(csv('x')));
  await expect(rowsOf(`${large}"9 Quill`)).rejects.toThrow('From line 102 on');
  await expect(rowsOf(`${large}"${large.replaceAll('"', '')}`)).rejects.toThrow('From line 102 on');
});

test('a skipped row has the line on which it starts', async () => {
  const rows = await rowsOf(
    'Sales\n\naddress,notes,beds\n1 Quill Ct,"two\nlines",3\n\n2 Quill Ct,,many\n3 Quill Ct, Apt 2,,3\n4 Quill Ct,\nTotal,,9',
  );
  expect(rows.map((row) => [row.line, row.record ? row.record.beds : row.reason])).toEqual([
    [4, 3],
    [7, 'beds "many" is not a number'],
    [8, 'the row has 4 cells, but the header has 3'],
    [9, 'the row has 2 cells, but the header has 3'],
    [10, 'a row of totals'],
  ]);
});

test.for([
  ['Windows-1252 text', Buffer.from(ONE_SALE.replace('Quill', 'Peña'), 'latin1'), 'save it as "CSV UTF-8"'],
  ['UTF-16 text', Buffer.from(ONE_SALE, 'utf16le'), 'save it as "CSV UTF-8"'],
  ['an empty file', '\n', 'is empty'],
  ['a web page', '<!doctype html><p>Sign in', 'a web page'],
  ['prose', 'Dear investor\nhere are the sales', 'No row of column names'],
  ['an unclosed quote', `${ONE_SALE}p_2,"9 Quill`, 'From line 3 on'],
  ['JSON that is cut short', '[{"id": 1}, {"id": ', 'not valid JSON'],
  ['an archive that is no workbook', 'PK\x03\x04 and so on', 'not an XLSX workbook'],
  ['too many columns', `address,beds${',x'.repeat(IMPORT_LIMITS.columns)}\n`, '1,000 columns at most'],
] as const)('%s is refused with the cause', async ([, content, message]) => {
  await expect(recordsOf(content)).rejects.toThrow(message);
});

test('a workbook is read from the sheet that holds the table, with its dates and row numbers', async () => {
  const header = ['Address', 'Zip', 'Sale Price', 'Sale Date'];
  const bytes = workbook({
    Notes: rowsXml([['Made by', 'the county']]),
    Sales: rowsXml([
      [],
      ['2021 sales'],
      header,
      ['5 Quill Ct', 1730, 300_000, { day: 44_286.99 }],
      [],
      ['7 Quill Ct', null, 'ask', null],
    ]),
  });
  expect(await rowsOf(bytes)).toMatchObject([
    { line: 4, record: { zip: '01730', sale: { price: 300_000, date: '2021-03-31' } } },
    { line: 6, reason: 'sale price "ask" is not a number' },
  ]);
  expect((await openTable(fileOf(bytes))).warnings).toEqual([expect.stringContaining('"Notes"')]);
});

test('a file past a limit is refused', async () => {
  await expect(openTable({ ...fileOf(ONE_SALE), size: IMPORT_LIMITS.fileBytes + 1 })).rejects.toThrow('over 1024 MB');
  await expect(openTable(fileOf(`id,beds\n${'1,2\n'.repeat(IMPORT_LIMITS.rows + 100)}`))).rejects.toThrow(
    'over 2,000,000 rows',
  );
  const padded = workbook({ Sales: ' '.repeat(IMPORT_LIMITS.unpackedWorkbookBytes) });
  await expect(recordsOf(padded)).rejects.toThrow('unpacks to over 60 MB');
  const sparse = workbook({
    Sales: '<row r="1"><c r="XFD1"><v>1</v></c></row><row r="1048576"><c r="A1048576"><v>1</v></c></row>',
  });
  await expect(recordsOf(sparse)).rejects.toThrow('Save it as CSV');
});

test('a damaged file gives rows or a message, never a crash', async () => {
  const texts = fc.constantFrom(fixture('county-sales.csv'), fixture('homeharvest.csv'), fixture('reso.json'));
  const insertions = fc.oneof(fc.string(), fc.constantFrom('"', '\n', ',', ';', '[', '}', '1e999', '-'));
  await fc.assert(
    fc.asyncProperty(texts, fc.nat(1200), fc.nat(40), insertions, async (text, at, cut, inserted) => {
      const outcome = await recordsOf(text.slice(0, at) + inserted + text.slice(at + cut)).catch(
        (error: unknown) => error,
      );
      expect(Array.isArray(outcome) || outcome instanceof AppError).toBe(true);
    }),
  );
});
