import { deleteRehabTemplate, listRehabTemplates, saveRehabTemplate } from '@flipwright/core/api/deal-templates';
import * as api from '@flipwright/core/api/deals';
import { DEFAULT_ASSUMPTIONS } from '@flipwright/core/deals';
import { SAMPLE_ID_PREFIX } from '@flipwright/core/properties';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/vitest';
import { INVENTED_LOAN, inventedWorksheet, saveInventedDeal } from '../../testing/worksheets';
import { deals } from '../schema';
import { TEMPLATE } from './fixtures';

const aMember = async () => (await startTestServer()).addUser();

test("a deal's totals, and what follows from each comp, are the server's own", async () => {
  const member = await aMember();
  const { compSet } = inventedWorksheet();
  const comps = compSet.comps.map((comp) => ({ ...comp, pricePerSqft: 999, score: 1, distanceMi: 0, isTyped: true }));
  const deal = await saveInventedDeal(member, { compSet: { ...compSet, comps }, financing: INVENTED_LOAN });
  expect(deal).toMatchObject({ label: '48 Larkspur Way, Mesa AZ', arv: 320_000, profit: 28_660, version: 1 });
  expect(deal.worksheet.compSet).toEqual(compSet);
  expect(await member.call(api.getDeal, { id: deal.id })).toEqual(deal);
});

test('a deal on a sample home or sample comps is marked so, whatever the caller says', async () => {
  const member = await aMember();
  const { subject, compSet } = inventedWorksheet();
  const comps = compSet.comps.map((comp) => ({ ...comp, propertyId: SAMPLE_ID_PREFIX + comp.propertyId }));
  const changes = [
    {},
    { subject: { ...subject, propertyId: `${SAMPLE_ID_PREFIX}1` } },
    { compSet: { ...compSet, comps } },
  ];
  const saved = await Promise.all(changes.map((change) => saveInventedDeal(member, change)));
  expect(saved.map((deal) => deal.isSample)).toEqual([false, true, true]);
});

test('a deal with no comps has no ARV, and one from old data says as of when', async () => {
  const compSet = { ...inventedWorksheet().compSet, comps: [], isDated: true };
  const deal = await saveInventedDeal(await aMember(), { compSet });
  expect(deal).toMatchObject({ arv: null, profit: null, roiPct: null, datedAsOf: compSet.asOf });
});

test('a comp priced beyond any real sale is refused', async () => {
  const [comp] = inventedWorksheet().compSet.comps;
  const typedComps = [{ ...comp!, salePrice: Number.MAX_SAFE_INTEGER, sqft: 1 }];
  await expect(saveInventedDeal(await aMember(), { typedComps })).rejects.toThrow(/400 A comp's sale price/);
});

test('a repeated save has one effect, and an outdated one is refused', async () => {
  const member = await aMember();
  const save = (holdMonths: number, baseVersion: number) =>
    member.attempt(api.saveDeal, { id: 'one', worksheet: inventedWorksheet({ holdMonths }), baseVersion });
  const versions = async (...saves: ReturnType<typeof save>[]) =>
    (await Promise.all(saves)).map(({ output, status }) => output?.version ?? status);
  expect(await versions(save(4, 0), save(4, 0))).toEqual([1, 1]);
  expect(await versions(save(5, 1), save(5, 1))).toEqual([2, 2]);
  expect(await versions(save(6, 1))).toEqual([409]);
  expect((await versions(save(7, 2), save(8, 2))).sort()).toEqual([3, 409]);
  expect((await member.call(api.listDeals, {})).deals).toHaveLength(1);
});

test('deals are copied once, archived and deleted, and listed newest first to their owner alone', async () => {
  const server = await startTestServer();
  const [member, other] = [await server.addUser(), await server.addUser()];
  const listed = async () => (await member.call(api.listDeals, {})).deals.map(({ id, status }) => [id, status]);
  const { id } = await saveInventedDeal(member);
  server.advanceClock(1000);
  await member.call(api.setDealStatus, { id, status: 'archived' });
  for (let tries = 0; tries < 2; tries++) await member.call(api.duplicateDeal, { id, copyId: 'copy' });
  expect(await listed()).toEqual([
    ['copy', 'saved'],
    [id, 'archived'],
  ]);
  expect((await other.call(api.listDeals, {})).deals).toEqual([]);
  await member.call(api.deleteDeal, { id });
  expect(await listed()).toEqual([['copy', 'saved']]);
});

test('a member at the limit can still edit, but not add', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  const { worksheet, ...summary } = await saveInventedDeal(member);
  const more = Array.from({ length: api.MAX_DEALS - 1 }, (_, n) => ({
    ...summary,
    id: `d${n}`,
    userId: member.user.id,
  }));
  await server.services.db.transaction(async (tx) => tx.insert(deals).values(more));
  expect((await member.attempt(api.saveDeal, { id: 'extra', worksheet })).error?.message).toContain('1,000 deals');
  const edit = { id: summary.id, worksheet: { ...worksheet, holdMonths: 9 }, baseVersion: 1 };
  expect((await member.call(api.saveDeal, edit)).version).toBe(2);
});

test('a change of default assumptions is announced once, and leaves saved deals alone', async () => {
  const server = await startTestServer();
  const announced: string[] = [];
  server.services.features = [
    ...server.services.features,
    { routes: [], on: { assumptionsChanged: async (_services, _tx, { userId }) => void announced.push(userId) } },
  ];
  const member = await server.addUser();
  const { id } = await saveInventedDeal(member);
  expect(await member.call(api.getAssumptions, {})).toEqual(DEFAULT_ASSUMPTIONS);
  const mine = { buyClosingPct: 3, holdingPct: 0.75, sellingPct: 6 };
  for (let tries = 0; tries < 2; tries++) await member.call(api.saveAssumptions, mine);
  expect(await member.call(api.getAssumptions, {})).toEqual(mine);
  expect(announced).toEqual([member.user.id]);
  expect((await member.call(api.getDeal, { id })).profit).toBe(42_400);
});

test('templates are kept under distinct names', async () => {
  const member = await aMember();
  for (let tries = 0; tries < 2; tries++) await member.call(saveRehabTemplate, TEMPLATE);
  expect((await member.attempt(saveRehabTemplate, { ...TEMPLATE, id: 'twin' })).error?.fields).toHaveProperty('name');
  expect((await member.call(listRehabTemplates, {})).templates).toEqual([TEMPLATE]);
  await member.call(deleteRehabTemplate, { id: TEMPLATE.id });
  expect((await member.call(listRehabTemplates, {})).templates).toEqual([]);
});
