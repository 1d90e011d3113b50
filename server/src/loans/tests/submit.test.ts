import { deleteDeal, saveDeal } from '@flipwright/core/api/deals';
import { saveProduct } from '@flipwright/core/api/loan-products';
import { getLoanFile, getQueue } from '@flipwright/core/api/loan-staff';
import * as api from '@flipwright/core/api/loans';
import { CONSENT_TEXT } from '@flipwright/core/loans';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../infra/clock';
import { addProduct, startDraft, submitInvented } from '../../testing/loans';
import { neighbors, seedMarket, TOWN } from '../../testing/market';
import { INVENTED_SUBJECT, inventedWorksheet, saveInventedDeal } from '../../testing/worksheets';
import { startLender } from './lending';

test('a draft is filled in from the profile and the deal', async () => {
  const { owner, otherMember } = await startLender();
  const dealId = (await saveInventedDeal(owner)).id;
  expect((await owner.call(api.startApplication, { id: 'draft', dealId })).answers).toMatchObject({
    name: owner.user.name,
    address: '48 Larkspur Way, Mesa AZ',
    state: 'AZ',
    purchasePrice: 200_000,
    rehabTotal: 40_000,
    arv: 320_000,
    holdMonths: 4,
    loanAmount: null,
  });
  expect((await otherMember.attempt(api.startApplication, { id: 'theirs', dealId })).status).toBe(404);
});

test('two devices on one draft both keep their answers, however unfinished', async () => {
  const { owner } = await startLender();
  const { id } = await owner.call(api.startApplication, { id: 'draft' });
  await Promise.all([
    owner.call(api.saveDraft, { id, answers: { phone: '480-5', closingDate: '2027-' } }),
    owner.call(api.saveDraft, { id, answers: { plan: 'New roof', loanAmount: 1e300 } }),
  ]);
  expect((await owner.call(api.getApplication, { id })).answers).toMatchObject({ phone: '480-5', plan: 'New roof' });
});

test('no staff see a draft', async () => {
  const { owner, expert, admin } = await startLender();
  const { id } = await startDraft(owner);
  for (const staff of [expert, admin]) {
    expect((await staff.attempt(api.getApplication, { id })).status).toBe(404);
    expect((await staff.call(getQueue, { status: 'all' })).applications).toEqual([]);
  }
});

test('an unfinished draft is refused field by field, and stays a draft', async () => {
  const { owner } = await startLender();
  const { id } = await startDraft(owner, { phone: '555', consent: false });
  const { error } = await owner.attempt(api.submitApplication, { id });
  expect(Object.keys(error!.fields!)).toEqual(['answers.phone', 'answers.consent']);
  expect((await owner.call(api.getApplication, { id })).status).toBe('draft');
});

test('a doubled submit makes one application', async () => {
  const { server, owner, admin } = await startLender();
  const { id } = await startDraft(owner);
  const replies = await Promise.all([1, 2, 3].map(() => owner.call(api.submitApplication, { id })));
  expect(replies.map(({ timeline }) => timeline.length)).toEqual([2, 2, 2]);
  expect((await admin.call(getQueue, {})).applications).toHaveLength(1);
  await server.runJobs();
  expect(server.sentMail.filter(({ to }) => to === owner.user.email)).toHaveLength(1);
});

test('submitting freezes the answers, the deal and the pricing', async () => {
  const { owner, expert, admin } = await startLender();
  const product = await addProduct(admin);
  const deal = await saveInventedDeal(owner, { excludedCompIds: ['invented-comp-0'], arvOverride: 360_000 });
  const { id } = await submitInvented(owner, {
    dealId: deal.id,
    productId: product.id,
    arv: 360_000,
    loanAmount: null,
  });
  const before = await expert.call(getLoanFile, { id });
  expect(before).toMatchObject({
    loanAmount: 216_000,
    consent: { text: CONSENT_TEXT },
    ratios: { loanToCostPct: 90, loanToArvPct: 60 },
    valuation: { arvComputed: 328_000, arvOnRecord: null, includedCount: 4, excludedCount: 1 },
  });

  await admin.call(saveProduct, { id: product.id, baseVersion: 1, product: { ...product, ratePct: 14 } });
  await owner.call(saveDeal, { id: deal.id, baseVersion: 1, worksheet: inventedWorksheet() });
  await owner.call(deleteDeal, { id: deal.id });
  await owner.call(api.submitApplication, { id, answers: { arv: 999_000 } });
  expect((await owner.attempt(api.saveDraft, { id, answers: { arv: 999_000 } })).status).toBe(409);
  expect((await owner.attempt(api.deleteDraft, { id })).status).toBe(409);
  expect(await expert.call(getLoanFile, { id })).toEqual({ ...before, dealId: null });
});

test("one home's comps cannot back another address", async () => {
  const { owner } = await startLender();
  const { id } = await startDraft(owner, { dealId: (await saveInventedDeal(owner)).id });
  const submitted = await owner.call(api.submitApplication, {
    id,
    answers: { address: '1 Elsewhere Rd', state: 'TX' },
  });
  expect(submitted.answers).toMatchObject({ address: '48 Larkspur Way, Mesa AZ', state: 'AZ' });
});

test('a product that was withdrawn from offer cannot be applied for', async () => {
  const { owner, admin } = await startLender();
  const { id } = await startDraft(owner, { productId: (await addProduct(admin, { active: false })).id });
  expect((await owner.attempt(api.submitApplication, { id })).error?.fields).toHaveProperty(['answers.productId']);
});

test("the independent estimate joins the snapshot once the model is fitted, unmoved by the borrower's own sales", async () => {
  const { server, owner, expert } = await startLender();
  await seedMarket(
    server,
    neighbors(60, (index) => ({ price: 290_000 + 350 * index })),
  );
  await seedMarket(server, neighbors(90, { price: 900_000 }), { ownerId: owner.user.id });
  const deal = await saveInventedDeal(owner, { subject: { ...INVENTED_SUBJECT, ...TOWN } });
  const { id } = await submitInvented(owner, { dealId: deal.id });
  await server.runJobs();
  server.advanceClock(MINUTE_MS);
  await server.runJobs();
  const { valuation } = await expert.call(getLoanFile, { id });
  expect(valuation?.opinion?.estimate?.asIs.value).toBeGreaterThan(250_000);
  expect(valuation?.opinion?.estimate?.asIs.value).toBeLessThan(380_000);
});
