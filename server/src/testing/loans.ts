import { randomUUID } from 'node:crypto';
import { saveProduct } from '@flipwright/core/api/loan-products';
import { changeStatus, issueTerms } from '@flipwright/core/api/loan-staff';
import { startApplication, submitApplication } from '@flipwright/core/api/loans';
import { addDays, calendarDateOf } from '@flipwright/core/calendar';
import { USUAL_REGULATOR, type Answers, type Lender, type ProductInput, type TermsInput } from '@flipwright/core/loans';
import type { TestClient } from './client';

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

export function addProduct(admin: TestClient, changes: Partial<ProductInput> = {}) {
  return admin.call(saveProduct, { id: randomUUID(), product: { ...INVENTED_PRODUCT, ...changes } });
}

export function startDraft(member: TestClient, { dealId, ...changes }: Partial<Answers> & { dealId?: string } = {}) {
  return member.call(startApplication, { id: randomUUID(), dealId, answers: inventedAnswers(changes) });
}

export async function submitInvented(member: TestClient, changes?: Parameters<typeof startDraft>[1]) {
  return member.call(submitApplication, { id: (await startDraft(member, changes)).id });
}

export async function preApprove(staff: TestClient, id: string, changes: Partial<TermsInput> = {}) {
  await staff.call(issueTerms, { id, termsId: randomUUID(), ...INVENTED_TERMS, ...changes });
  return staff.call(changeStatus, { id, status: 'pre_approved' });
}

export const TINY_PDF = new TextEncoder().encode('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
