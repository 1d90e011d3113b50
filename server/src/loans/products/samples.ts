import type { LoanProduct } from '@flipwright/core/loans';
import type { Services } from '../../infra/services';
import { loanProducts } from '../schema';

const SAMPLE = { version: 1, isSample: true, active: true, states: [], termMonths: 12 };

// prettier-ignore
const SAMPLE_PRODUCTS: LoanProduct[] = [
  { ...SAMPLE, id: 'first-flip', name: 'First Flip', minFlips: 0, minCreditBand: 'c', maxLtcPct: 80, maxArvPct: 70,
    ratePct: 12, points: 2.5, fixedFees: 1500, minLoan: 50_000, maxLoan: 1_000_000 },
  { ...SAMPLE, id: 'repeat-flipper', name: 'Repeat Flipper', minFlips: 2, minCreditBand: 'b', maxLtcPct: 85, maxArvPct: 70,
    ratePct: 11, points: 2, fixedFees: 1500, minLoan: 75_000, maxLoan: 2_000_000 },
  { ...SAMPLE, id: 'pro-builder', name: 'Pro Builder', minFlips: 5, minCreditBand: 'a', maxLtcPct: 90, maxArvPct: 75,
    ratePct: 9.75, points: 1.5, fixedFees: 995, minLoan: 100_000, maxLoan: 3_000_000, termMonths: 18 },
];

/** Products are never deleted, so an empty table is a new install. */
export async function addSampleProducts({ db }: Services): Promise<void> {
  if ((await db.read.$count(loanProducts)) > 0) return;
  await db.transaction(async (tx) => {
    await tx.insert(loanProducts).values(SAMPLE_PRODUCTS).onConflictDoNothing();
  });
}
