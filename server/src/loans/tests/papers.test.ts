import { saveLender } from '@flipwright/core/api/loan-products';
import { changeStatus } from '@flipwright/core/api/loan-staff';
import { getDeclineNotice, getLetter, getValuationCopy, withdrawApplication } from '@flipwright/core/api/loans';
import { COMMON_DECLINE_REASONS } from '@flipwright/core/loans';
import { expect, test } from 'vitest';
import { INVENTED_LENDER, preApprove, submitInvented } from '../../testing/loans';
import { pdfPages, pdfText } from '../../testing/pdf-pages';
import { INVENTED_SUBJECT, inventedCompSet, saveInventedDeal } from '../../testing/worksheets';
import { addSampleProducts } from '../products/samples';
import { startLender, startReview } from './lending';

test('the letter gives the amount but not the price of the loan, and lasts only while approved', async () => {
  const { owner, expert, admin } = await startLender();
  await admin.call(saveLender, INVENTED_LENDER);
  const { id } = await submitInvented(owner, {
    name: 'Nguyễn Thị Ánh',
    borrowerType: 'llc',
    entityName: 'Ánh Homes LLC',
    entityState: 'AZ',
  });
  expect((await owner.attempt(getLetter, { id })).status).toBe(409);
  await preApprove(expert, id, { note: 'Thin reserves' });
  const text = await pdfText((await owner.call(getLetter, { id })).bytes);
  expect(text).toContain('Ánh Homes LLC (Nguyễn Thị Ánh) is pre-approved for a loan of up to $216,000');
  expect(text).toContain(INVENTED_LENDER.name);
  expect(text).not.toMatch(/SAMPLE|11%|320,000|60,000|Thin/);
  await owner.call(withdrawApplication, { id });
  expect((await owner.attempt(getLetter, { id })).status).toBe(409);
});

test('a sample home or a sample product stamps every page', async () => {
  const { server, owner, expert } = await startLender();
  await addSampleProducts(server.services);
  const deal = await saveInventedDeal(owner, {
    subject: { ...INVENTED_SUBJECT, isSample: true },
    compSet: inventedCompSet(40),
  });
  const onSampleHome = await preApprove(expert, (await submitInvented(owner, { dealId: deal.id })).id);
  const chosenByBorrower = await preApprove(expert, (await submitInvented(owner, { productId: 'first-flip' })).id);
  const chosenByExpert = await preApprove(expert, (await submitInvented(owner)).id, { productId: 'first-flip' });
  const papers = [await owner.call(getValuationCopy, { id: onSampleHome.id })];
  for (const { id } of [onSampleHome, chosenByBorrower, chosenByExpert])
    papers.push(await owner.call(getLetter, { id }));
  const pages = (await Promise.all(papers.map(({ bytes }) => pdfPages(bytes)))).flat();
  expect(pages.length).toBeGreaterThan(papers.length);
  for (const { text } of pages) expect(text).toContain('SAMPLE');
});

test('the decline notice has the action, the lender, the reasons, the ECOA notice and the regulator', async () => {
  const { owner, expert, admin, id } = await startReview();
  await admin.call(saveLender, INVENTED_LENDER);
  const reasons = [COMMON_DECLINE_REASONS[2], 'The roof is open to the weather'];
  await expert.call(changeStatus, { id, status: 'declined', reasons });
  const text = await pdfText((await owner.call(getDeclineNotice, { id })).bytes);
  const { name, address, regulatorName, regulatorAddress } = INVENTED_LENDER;
  for (const part of [
    'We have declined',
    name,
    address,
    ...reasons,
    'Equal Credit Opportunity Act prohibits',
    regulatorName,
    regulatorAddress,
  ])
    expect(text).toContain(part);
  expect(await pdfText((await owner.call(getValuationCopy, { id })).bytes)).toContain('$320,000');
});

test('the valuation copy shows the comps used and those excluded', async () => {
  const { owner } = await startLender();
  const deal = await saveInventedDeal(owner, { excludedCompIds: ['invented-comp-0'] });
  const { id } = await submitInvented(owner, { dealId: deal.id });
  const text = await pdfText((await owner.call(getValuationCopy, { id })).bytes);
  expect(text).toMatch(/\$328,000.*Comps used \(4\).*excluded \(1\).*100 Quillon St/s);
});
