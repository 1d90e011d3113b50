import { checkEligibility } from '@flipwright/core/api/loan-products';
import { changeStatus } from '@flipwright/core/api/loan-staff';
import { getApplication, listMessages, sendMessage } from '@flipwright/core/api/loans';
import { APPLICATION_STATUSES } from '@flipwright/core/loans';
import { expect, test } from 'vitest';
import { addProduct } from '../../testing/loans';
import { startLender, startReview } from './lending';

test('acceptance check 8: Eligibility', async () => {
  const { owner, admin } = await startLender();
  await addProduct(admin, { name: 'Seasoned', minFlips: 2 });
  await addProduct(admin, { name: 'Starter' });
  await addProduct(admin, { name: 'Retired', active: false });
  const { results } = await owner.call(checkEligibility, {
    flipsCompleted: 0,
    creditBand: 'b',
    purchasePrice: 200_000,
    rehabTotal: 40_000,
    arv: 320_000,
    holdMonths: 4,
  });
  expect(results).toMatchObject([
    { product: { name: 'Starter' }, eligible: true, maxLoan: 216_000, estCost: 13_740, cashToClose: 33_820 },
    { product: { name: 'Seasoned' }, eligible: false, reason: expect.stringContaining('experience') },
  ]);
});

test('acceptance check 9: Submitting an application', async () => {
  const { owner, expert, id } = await startReview();
  const application = await owner.call(getApplication, { id });
  expect(application.timeline.map(({ status }) => status)).toEqual(['submitted', 'in_review']);
  expect(application).toMatchObject({ status: 'in_review', expert: { name: expert.user.name } });
  await expert.call(sendMessage, { id, body: 'Welcome aboard' });
  expect((await owner.call(listMessages, { id })).messages).toMatchObject([{ body: 'Welcome aboard', side: 'staff' }]);
});

test('acceptance check 10: Staff permissions', async () => {
  const { owner, id } = await startReview();
  for (const status of APPLICATION_STATUSES)
    expect(await owner.attempt(changeStatus, { id, status })).toMatchObject({
      status: 403,
      error: { code: 'forbidden' },
    });
  expect((await owner.call(getApplication, { id })).status).toBe('in_review');
});
