import * as api from '@flipwright/core/api/deal-exports';
import { addDealPhoto, saveDealRecord } from '@flipwright/core/api/deal-records';
import type { FileDownload } from '@flipwright/core/api/endpoint';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { pdfText } from '../../testing/pdf-pages';
import { startTestServer } from '../../testing/vitest';
import {
  INVENTED_LOAN,
  INVENTED_SUBJECT,
  inventedCompSet,
  inventedWorksheet,
  saveInventedDeal,
} from '../../testing/worksheets';
import { ACTUALS, inventedPhoto } from './fixtures';

const aMember = async () => (await startTestServer()).addUser({ name: 'Nguyễn Дмитрий' });
const rowsOf = ({ bytes }: FileDownload) =>
  parse<Record<string, string>>(Buffer.from(bytes), { columns: true, bom: true });

test('the report of an unsaved analysis holds its figures, comps and stress test', async () => {
  const member = await aMember();
  const excludedCompIds = ['invented-comp-0', 'invented-comp-4'];
  const worksheet = inventedWorksheet({ financing: INVENTED_LOAN, excludedCompIds });
  const { fileName, bytes } = await member.call(api.reportWorksheet, { worksheet });
  const text = await pdfText(bytes);
  expect(fileName).toMatch(/48 Larkspur Way.*\.pdf$/);
  for (const part of ['Nguyễn Дмитрий', '+$28,660', '102.4%', '$49,740', '57.6%', '−$6,000', 'median of 3 comps'])
    expect(text).toContain(part);
  expect(text).toMatch(/excluded.*100 Quillon St/);
  expect(text).not.toContain('SAMPLE');
});

test('the report says when its data is a sample or old, and when no comp supports the ARV', async () => {
  const compSet = { ...inventedCompSet(0), isSample: true, isDated: true };
  const worksheet = inventedWorksheet({
    compSet,
    arvOverride: 300_000,
    subject: { ...INVENTED_SUBJECT, lat: null, lng: null },
  });
  const text = await pdfText((await (await aMember()).call(api.reportWorksheet, { worksheet })).bytes);
  for (const part of ['SAMPLE', 'Sample data', 'as of Jun 30, 2026', 'No comp supports']) expect(text).toContain(part);
});

test('a report needs a price', async () => {
  const worksheet = inventedWorksheet({ purchasePrice: null });
  expect((await (await aMember()).attempt(api.reportWorksheet, { worksheet })).error?.message).toContain(
    'purchase price',
  );
});

test("a saved deal's report adds its record, and copes with many comps at one point", async () => {
  const member = await aMember();
  const compSet = inventedCompSet(600);
  compSet.comps = compSet.comps.map((comp) => ({ ...comp, lat: INVENTED_SUBJECT.lat, lng: INVENTED_SUBJECT.lng }));
  const { id } = await saveInventedDeal(member, { compSet, financing: INVENTED_LOAN });
  await member.call(saveDealRecord, { id, notes: 'Roof is ten years old.', actuals: ACTUALS });
  await member.call(addDealPhoto, { id, photoId: 'front' }, await inventedPhoto());
  const text = await pdfText((await member.call(api.reportDealRecord, { id })).bytes);
  for (const part of ['matches of 600', 'Roof is ten years old.', 'Profit +$28,660 −$6,000 −$34,660', 'Photos'])
    expect(text).toContain(part);
});

test('deals export as CSV in which a loss is a number and typed text is never a formula', async () => {
  const server = await startTestServer();
  const [member, other] = [await server.addUser(), await server.addUser()];
  const subject = { ...INVENTED_SUBJECT, address: '=1+1' };
  const { id } = await saveInventedDeal(member, { subject, financing: INVENTED_LOAN, holdMonths: 12 });
  await saveInventedDeal(member, { purchasePrice: null });
  expect(rowsOf(await member.call(api.exportDeals, {}))).toHaveLength(2);
  expect(rowsOf(await member.call(api.exportDeals, { ids: [id] }))).toMatchObject([
    { Address: "'=1+1", Profit: '-3180', 'ROI %': '-11.4', 'All cash needed': '81580', 'Actual profit': '' },
  ]);
  expect((await other.attempt(api.exportDeals, { ids: [id] })).status).toBe(404);
});

test('comps export best first, with the excluded ones marked', async () => {
  const worksheet = inventedWorksheet({ excludedCompIds: ['invented-comp-0'] });
  const rows = rowsOf(await (await aMember()).call(api.exportComps, { worksheet }));
  expect(rows.map((row) => `${row.Included} ${row.Best}`)).toEqual([
    'no no',
    'yes yes',
    'yes yes',
    'yes yes',
    'yes no',
  ]);
  expect(rows[0]).toMatchObject({ Address: '100 Quillon St', 'Sale price': '288000', 'Price per sqft': '180' });
});
