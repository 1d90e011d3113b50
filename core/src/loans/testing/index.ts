import { addDays, calendarDateOf } from '../../calendar';
import { USUAL_REGULATOR, type Answers, type Lender, type ProductInput, type TermsInput } from '..';

export const INVENTED_PRODUCT: ProductInput = {
  name: 'Bridge 12',
  maxLtcPct: 90,
  maxArvPct: 70,
  ratePct: 11,
  points: 2,
  fixedFees: 1500,
  minFlips: 0,
  minCreditBand: 'c',
  termMonths: 12,
  minLoan: 0,
  maxLoan: null,
  states: [],
  active: true,
};

export const INVENTED_LENDER: Lender = {
  ...USUAL_REGULATOR,
  name: 'Quillon Lending LLC',
  address: '9 Ledger Row, Mesa AZ 85201',
  phone: '480-555-0100',
  email: 'loans@example.com',
  licenseNumber: '000000',
};

export const INVENTED_TERMS: TermsInput = {
  productId: null,
  loanAmount: 216_000,
  ratePct: 11,
  points: 2,
  fees: 1500,
  termMonths: 12,
  note: '',
};

/** With the name from the profile, these are all that a full application needs. */
export function inventedAnswers(changes: Partial<Answers> = {}): Partial<Answers> {
  return {
    phone: '480-555-0142',
    creditBand: 'b',
    cashAvailable: 60_000,
    borrowerType: 'individual',
    address: '48 Larkspur Way, Mesa AZ',
    state: 'AZ',
    purchasePrice: 200_000,
    rehabTotal: 40_000,
    arv: 320_000,
    closingDate: addDays(calendarDateOf(new Date()), 30),
    exit: 'sell',
    holdMonths: 4,
    loanAmount: 216_000,
    consent: true,
    ...changes,
  };
}
