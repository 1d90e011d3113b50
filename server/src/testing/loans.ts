import { randomUUID } from 'node:crypto';
import { saveProduct } from '@flipwright/core/api/loan-products';
import { changeStatus, issueTerms } from '@flipwright/core/api/loan-staff';
import { startApplication, submitApplication } from '@flipwright/core/api/loans';
import type { Answers, ProductInput, TermsInput } from '@flipwright/core/loans';
import { INVENTED_PRODUCT, INVENTED_TERMS, inventedAnswers } from '@flipwright/core/loans/testing';
import type { TestClient } from './client';

export * from '@flipwright/core/loans/testing';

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
