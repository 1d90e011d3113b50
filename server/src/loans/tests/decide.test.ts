import { listAllProducts, saveLender, saveProduct } from '@flipwright/core/api/loan-products';
import { addNote, changeStatus, issueTerms, saveCondition } from '@flipwright/core/api/loan-staff';
import { getApplication, getDeclineNotice, getLetter, withdrawApplication } from '@flipwright/core/api/loans';
import { DAY_MS } from '@flipwright/core/calendar';
import { COMMON_DECLINE_REASONS } from '@flipwright/core/loans';
import { expect, test } from 'vitest';
import { startSession } from '../../accounts/sessions';
import { auditLog } from '../../infra/schema';
import { TestClient } from '../../testing/client';
import { addProduct, INVENTED_LENDER, INVENTED_TERMS, preApprove, submitInvented } from '../../testing/loans';
import { addSampleProducts } from '../products/samples';
import { startLender, startReview } from './lending';

test('an approval needs terms, and an outdated or impossible move is refused', async () => {
  const { expert, id } = await startReview();
  for (const status of ['pre_approved', 'conditionally_approved', 'funded', 'withdrawn', 'draft'] as const)
    expect((await expert.attempt(changeStatus, { id, status })).status, status).toBe(409);
  await preApprove(expert, id);
  expect((await expert.attempt(changeStatus, { id, from: 'in_review', status: 'conditionally_approved' })).status).toBe(
    409,
  );
  expect((await expert.call(changeStatus, { id, from: 'pre_approved', status: 'funded' })).status).toBe('funded');
});

test('withdraw racing fund has one winner', async () => {
  const { owner, expert } = await startLender();
  for (let round = 0; round < 6; round++) {
    const { id } = await preApprove(expert, (await submitInvented(owner)).id);
    const racers = [
      () => owner.attempt(withdrawApplication, { id }),
      () => expert.attempt(changeStatus, { id, status: 'funded' }),
    ];
    const replies = await Promise.all((round % 2 ? racers.reverse() : racers).map((racer) => racer()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { timeline } = await owner.call(getApplication, { id });
    const winner = replies.find(({ output }) => output)!.output!.status;
    expect(timeline.map(({ status }) => status).slice(-2)).toEqual(['pre_approved', winner]);
  }
});

test('a price change never alters issued terms, and new terms are a new version', async () => {
  const { owner, expert, admin, id } = await startReview();
  const product = await addProduct(admin);
  const { terms } = await preApprove(expert, id, { productId: product.id });
  const repriced = { ...product, name: 'Dearer', ratePct: 15, points: 4, fixedFees: 9000, active: false };
  await admin.call(saveProduct, { id: product.id, baseVersion: 1, product: repriced });
  expect((await owner.call(getApplication, { id })).terms).toEqual(terms);

  const revised = { ...INVENTED_TERMS, id, termsId: 'second', ratePct: 10 };
  await Promise.all([expert.call(issueTerms, revised), expert.call(issueTerms, revised)]);
  expect((await owner.call(getApplication, { id })).terms).toMatchObject([{ version: 2, ratePct: 10 }, terms[0]!]);
});

test('terms hold through the 90th day, and then give no letter and no funding', async () => {
  const { server, expert, id } = await startReview();
  await preApprove(expert, id);
  const expertAfter = async (days: number) => {
    server.advanceClock(days * DAY_MS);
    return new TestClient(server.url, (await startSession(server.services, expert.user)).token);
  };
  expect((await (await expertAfter(90)).call(getApplication, { id })).terms[0]?.isExpired).toBe(false);
  const late = await expertAfter(1);
  expect((await late.attempt(getLetter, { id })).error?.message).toContain('expired');
  expect((await late.attempt(changeStatus, { id, status: 'funded' })).status).toBe(409);
  await late.call(issueTerms, { ...INVENTED_TERMS, id, termsId: 'renewed' });
  expect((await late.call(changeStatus, { id, status: 'funded' })).status).toBe('funded');
});

test("a decline needs reasons and the lender's details, is never funded, and outlives a withdrawal", async () => {
  const { owner, expert, admin, id } = await startReview();
  const decline = (reasons: string[]) => expert.attempt(changeStatus, { id, status: 'declined', reasons });
  const reasons = [COMMON_DECLINE_REASONS[5]];
  expect((await decline(reasons)).error?.message).toContain("lender's details");
  await admin.call(saveLender, INVENTED_LENDER);
  expect((await decline([])).status).toBe(400);
  expect((await decline(['Does not meet internal standards'])).status).toBe(400);
  expect((await decline(reasons)).status).toBe(200);
  expect((await expert.attempt(changeStatus, { id, status: 'funded' })).status).toBe(409);

  await admin.call(saveLender, { ...INVENTED_LENDER, name: 'Renamed' });
  expect(await owner.call(withdrawApplication, { id })).toMatchObject({
    status: 'withdrawn',
    decline: { reasons, lender: INVENTED_LENDER },
  });
  expect((await owner.attempt(getDeclineNotice, { id })).status).toBe(200);
});

test('the borrower sees conditions but never notes', async () => {
  const { owner, expert, id } = await startReview();
  await expert.call(saveCondition, { id, conditionId: 'title', text: 'Clear title' });
  await expert.call(saveCondition, { id, conditionId: 'title', text: 'Clear title', state: 'met' });
  expect((await expert.call(addNote, { id, noteId: 'one', body: 'Thin reserves' })).notes).toHaveLength(1);
  const application = await owner.call(getApplication, { id });
  expect(application.conditions).toMatchObject([{ text: 'Clear title', state: 'met' }]);
  expect(JSON.stringify(application)).not.toContain('Thin reserves');
});

test('status, assignment, terms and prices are audited', async () => {
  const { server, expert, admin, id } = await startReview();
  await preApprove(expert, id);
  const product = await addProduct(admin);
  await admin.call(saveProduct, { id: product.id, baseVersion: 1, product: { ...product, ratePct: 12.5 } });
  expect(await server.services.db.read.select().from(auditLog).orderBy(auditLog.id)).toMatchObject([
    { action: 'application.status', details: { to: 'submitted' } },
    { action: 'application.assigned', actorId: null, details: { to: expert.user.id } },
    { action: 'application.status', details: { to: 'in_review' } },
    { action: 'application.terms', actorId: expert.user.id, details: { ratePct: 11 } },
    { action: 'application.status', details: { from: 'in_review', to: 'pre_approved' } },
    { action: 'product.added' },
    { action: 'product.changed', actorId: admin.user.id, details: { ratePct: '11 → 12.5' } },
  ]);
});

test('a new install has three products that are samples until edited', async () => {
  const { server, admin } = await startLender();
  await addSampleProducts(server.services);
  const product = (await admin.call(listAllProducts, {})).products[0]!;
  const save = (baseVersion: number, changes: object) =>
    admin.attempt(saveProduct, { id: product.id, baseVersion, product: { ...product, ...changes } });
  expect((await save(1, { active: false })).output?.isSample).toBe(true);
  expect((await save(1, { ratePct: 9 })).status).toBe(409);
  expect((await save(2, { minLoan: 2, maxLoan: 1 })).status).toBe(400);
  await save(2, { ratePct: 9 });
  await addSampleProducts(server.services);
  expect((await admin.call(listAllProducts, {})).products.map(({ isSample }) => isSample)).toEqual([false, true, true]);
});
