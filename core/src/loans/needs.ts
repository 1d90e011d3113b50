import { borrowsAsEntity, type Answers, type ApplicationKind } from './answers';
import type { Application } from './application';
import { DOCUMENT_KIND_LABELS, type DocumentKind } from './documents';
import { isApproved, isOpen } from './status';

export interface Need {
  key: string;
  text: string;
  documentKind: DocumentKind | null;
  /** A document was sent for this condition, and staff have yet to accept it. */
  isSent: boolean;
}

/** What a lender asks of every application like this one. */
function usualDocuments(kind: ApplicationKind, answers: Answers): DocumentKind[] {
  if (kind === 'pre_approval') return [];
  const kinds: DocumentKind[] = ['photo_id', 'bank_statement'];
  if (answers.underContract) kinds.push('purchase_contract');
  if (answers.rehabTotal) kinds.push('scope_of_work');
  if (borrowsAsEntity(answers)) kinds.push('entity_papers');
  return kinds;
}

type Progress = Pick<Application, 'kind' | 'status' | 'answers' | 'conditions' | 'documents'>;

/** Open conditions, then the usual documents that are missing and that no condition speaks for. */
export function stillNeeded({ kind, status, answers, conditions, documents }: Progress): Need[] {
  if (status !== 'draft' && !isOpen(status)) return [];
  const hasSent = (documentKind: DocumentKind | null, since = ''): boolean =>
    documents.some((document) => document.kind === documentKind && document.uploadedAt >= since);
  const asked = conditions
    .filter(({ state }) => state === 'open')
    .map(({ id, text, documentKind, createdAt }) => ({
      key: id,
      text,
      documentKind,
      isSent: hasSent(documentKind, createdAt),
    }));
  const missing = usualDocuments(kind, answers)
    .filter((usual) => !hasSent(usual) && !conditions.some(({ documentKind }) => documentKind === usual))
    .map((usual) => ({ key: usual, text: DOCUMENT_KIND_LABELS[usual], documentKind: usual, isSent: false }));
  return [...asked, ...missing];
}

export function hasLetter({ status, terms }: Pick<Application, 'status' | 'terms'>): boolean {
  return isApproved(status) && terms[0]?.isExpired === false;
}
