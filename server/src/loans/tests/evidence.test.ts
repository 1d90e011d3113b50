import { getLoanFile } from '@flipwright/core/api/loan-staff';
import { findComps, getProperty } from '@flipwright/core/api/properties';
import type { Worksheet } from '@flipwright/core/deals';
import { recordCautions } from '@flipwright/core/loans';
import { subjectOf } from '@flipwright/core/properties';
import { expect, test } from 'vitest';
import { submitInvented } from '../../testing/loans';
import { home, neighbors, seedMarket } from '../../testing/market';
import { saveInventedDeal } from '../../testing/worksheets';
import { startLender } from './lending';

/** Five recorded sales at $180 to $220 per sqft, around a home of 1,500 sqft. */
async function startTown() {
  const { server, owner, expert } = await startLender();
  const house = home({ address: '7 Loan St' });
  const market = await seedMarket(server, [house, ...neighbors(5, (index) => ({ price: 270_000 + 15_000 * index }))]);
  const subject = subjectOf(await owner.call(getProperty, { id: await market.idOf(house) }))!;
  const compSet = await owner.call(findComps, { subject });
  async function staffSee(changes: Partial<Worksheet> = {}) {
    const deal = await saveInventedDeal(owner, { subject, compSet, ...changes });
    const { id } = await submitInvented(owner, { dealId: deal.id });
    return (await expert.call(getLoanFile, { id })).valuation!;
  }
  return { server, owner, subject, compSet, staffSee };
}

test('a deal as the analyzer made it agrees with the records', async () => {
  const valuation = await (await startTown()).staffSee();
  expect(valuation).toMatchObject({ arvComputed: 300_000, arvOnRecord: 300_000, unrecordedCount: 0 });
  expect(valuation.comps.map((comp) => comp.isOnRecord)).toEqual(Array(5).fill(true));
  expect(recordCautions(valuation)).toEqual([]);
});

test('changed, repeated and left-out comps do not pass as the record', async () => {
  const { compSet, staffSee } = await startTown();
  const dearest = compSet.comps.find((comp) => comp.salePrice === 330_000)!;
  const comps = [
    dearest,
    { ...dearest, propertyId: 'again' },
    { ...dearest, propertyId: 'dearer', salePrice: 450_000 },
  ];
  const valuation = await staffSee({ compSet: { ...compSet, comps } });
  expect(valuation).toMatchObject({ arvComputed: 330_000, arvOnRecord: 300_000, unrecordedCount: 2 });
  expect(valuation.comps.filter((comp) => comp.isOnRecord)).toMatchObject([{ salePrice: 330_000 }]);
  expect(recordCautions(valuation)).toEqual([expect.stringContaining('2 of the comps')]);
});

test("sales from the borrower's own file are not on record", async () => {
  const { server, owner, subject, staffSee } = await startTown();
  await seedMarket(server, neighbors(6, { price: 600_000 }), { ownerId: owner.user.id });
  const valuation = await staffSee({ compSet: await owner.call(findComps, { subject }) });
  expect(valuation).toMatchObject({ arvComputed: 600_000, arvOnRecord: 300_000, unrecordedCount: 6 });
});

test('a home made larger is valued at its recorded size, and lends its record to no other address', async () => {
  const { subject, staffSee } = await startTown();
  const larger = await staffSee({ subject: { ...subject, propertyId: null, sqft: 2000 } });
  expect(larger).toMatchObject({ arvComputed: 400_000, arvOnRecord: 300_000, recordedHome: { sqft: 1500 } });
  expect(recordCautions(larger)).toEqual([expect.stringContaining('1,500 sqft')]);
  expect((await staffSee({ subject: { ...subject, address: '9 Other Rd' } })).recordedHome).toBeNull();
});
