import { z } from 'zod';
import { timestampSchema } from '../calendar';

export const MAX_DOCUMENTS = 60;
export const MAX_DOCUMENT_MEGABYTES = 20;

export const DOCUMENT_KIND_LABELS = {
  photo_id: 'Photo ID',
  purchase_contract: 'Purchase contract',
  bank_statement: 'Bank statement',
  scope_of_work: 'Rehab budget',
  entity_papers: 'Entity papers',
  insurance: 'Insurance',
  property_photo: 'Photo of the home',
  appraisal: 'Appraisal',
  other: 'Other document',
} as const;
export type DocumentKind = keyof typeof DOCUMENT_KIND_LABELS;
const DOCUMENT_KINDS = Object.keys(DOCUMENT_KIND_LABELS) as DocumentKind[];
export const documentKindSchema = z.enum(DOCUMENT_KINDS, 'Choose what the document is.');

/** The two sides of an application. */
export const sideSchema = z.enum(['borrower', 'staff']);
export type Side = z.infer<typeof sideSchema>;

export const loanDocumentSchema = z.object({
  id: z.string(),
  kind: documentKindSchema,
  fileName: z.string(),
  contentType: z.string(),
  byteCount: z.int(),
  side: sideSchema,
  uploadedAt: timestampSchema,
});
export type LoanDocument = z.infer<typeof loanDocumentSchema>;
