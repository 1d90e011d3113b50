import { analyzeWorksheet, type Worksheet } from '../deals';
import { stateSchema } from '../geo';
import { addressLabel } from '../properties';
import type { Answers } from './answers';

/** What a deal settles for good, so that its valuation is always of the home applied for. */
export function homeOfDeal({ subject }: Worksheet): Partial<Pick<Answers, 'address' | 'state'>> {
  const [address, state] = [addressLabel(subject), stateSchema.safeParse(subject.state).data];
  return { ...(subject.address !== '' && { address }), ...(state && { state }) };
}

/** Starting values, which the applicant may change. */
export function figuresOfDeal(
  worksheet: Worksheet,
): Pick<Answers, 'purchasePrice' | 'rehabTotal' | 'arv' | 'holdMonths' | 'loanAmount'> {
  const { arv, rehabTotal } = analyzeWorksheet(worksheet);
  const { purchasePrice, holdMonths, financing } = worksheet;
  return { purchasePrice, rehabTotal, arv, holdMonths, loanAmount: financing.loanAmount || null };
}
