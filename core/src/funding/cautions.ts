import { stateSchema } from '../geo';
import { checkProduct, scenarioSchema, type LoanProduct } from '../loans';
import { formatCount } from '../money';

interface Borrower {
  flipsCompleted: number;
  state: string | null;
  holdMonths: number;
}

/** What stands between this borrower and the product at any price. Their credit is not known, so any minimum is named. */
export function productCautions(product: LoanProduct, { flipsCompleted, state, holdMonths }: Borrower): string[] {
  const anyProject = { purchasePrice: 1, rehabTotal: 0, arv: 1 };
  const homeState = stateSchema.safeParse(state).data;
  const scenario = scenarioSchema.parse({ ...anyProject, flipsCompleted, creditBand: 'c', state: homeState });
  const reasons = checkProduct(product, scenario)
    .shortfalls.filter(({ check }) => check !== 'amount' && check !== 'minimum')
    .map(({ reason }) => reason);
  const isDueEarly = holdMonths > product.termMonths;
  return isDueEarly
    ? [...reasons, `It is due after ${formatCount(product.termMonths, 'month')}, before your sale.`]
    : reasons;
}
