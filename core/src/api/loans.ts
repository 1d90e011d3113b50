import { z } from 'zod';
import {
  answersSchema,
  applicationKindSchema,
  applicationSchema,
  applicationSummarySchema,
  documentKindSchema,
  loanDocumentSchema,
  MAX_DOCUMENT_MEGABYTES,
  MAX_MESSAGES,
  messageBodySchema,
  messageSchema,
} from '../loans';
import { byId, defineEndpoint, fileOutput, idSchema, MEGABYTE, noInput, noOutput } from './endpoint';

/** Only the answers that are named change, so two devices on one draft do not undo each other. */
const withAnswers = byId.extend({ answers: answersSchema.partial().default({}) });
const byDocumentId = byId.extend({ documentId: idSchema });

export const listApplications = defineEndpoint({
  method: 'get',
  path: '/applications',
  summary: 'Your applications and drafts, most recently changed first',
  access: 'signedIn',
  input: noInput,
  output: z.object({ applications: z.array(applicationSummarySchema) }),
});

export const startApplication = defineEndpoint({
  method: 'put',
  path: '/applications/{id}',
  summary: 'Start a draft, filled in from your profile and the deal. The caller picks the id',
  access: 'owner',
  input: withAnswers.extend({ kind: applicationKindSchema.default('full'), dealId: idSchema.nullable().default(null) }),
  output: applicationSchema,
});

export const getApplication = defineEndpoint({
  method: 'get',
  path: '/applications/{id}',
  summary: 'An application with its timeline, terms, conditions and documents',
  access: 'participant',
  input: byId,
  output: applicationSchema,
});

export const saveDraft = defineEndpoint({
  method: 'put',
  path: '/applications/{id}/answers',
  summary: "Change some of a draft's answers",
  access: 'owner',
  input: withAnswers,
  output: applicationSchema,
});

export const deleteDraft = defineEndpoint({
  method: 'delete',
  path: '/applications/{id}',
  summary: 'Delete a draft and its documents',
  access: 'owner',
  input: byId,
  output: noOutput,
});

export const submitApplication = defineEndpoint({
  method: 'post',
  path: '/applications/{id}/submit',
  summary: 'Submit a draft. This freezes its answers, deal and pricing, and assigns an expert',
  access: 'owner',
  input: withAnswers,
  output: applicationSchema,
});

export const withdrawApplication = defineEndpoint({
  method: 'post',
  path: '/applications/{id}/withdraw',
  summary: 'Withdraw an application that has not been funded',
  access: 'owner',
  input: byId,
  output: applicationSchema,
});

export const listMessages = defineEndpoint({
  method: 'get',
  path: '/applications/{id}/messages',
  summary: 'The messages numbered above `after`, oldest first',
  access: 'participant',
  input: byId.extend({ after: z.coerce.number<number>().int().min(0).max(MAX_MESSAGES).default(0) }),
  output: z.object({ messages: z.array(messageSchema) }),
});

export const sendMessage = defineEndpoint({
  method: 'post',
  path: '/applications/{id}/messages',
  summary: 'Send a message. Repeating a messageId sends nothing new',
  access: 'participant',
  input: byId.extend({ body: messageBodySchema, messageId: idSchema.optional() }),
  output: messageSchema,
});

export const markMessagesRead = defineEndpoint({
  method: 'put',
  path: '/applications/{id}/messages/read',
  summary: "Mark messages read, up to a number. An admin's look at an expert's file marks nothing",
  access: 'participant',
  input: byId.extend({ through: z.int().min(0).max(MAX_MESSAGES) }),
  output: noOutput,
});

export const uploadDocument = defineEndpoint({
  method: 'put',
  path: '/applications/{id}/documents/{documentId}',
  summary: 'Add a photo or a PDF, which both sides can then see. The caller picks the id',
  access: 'participant',
  upload: true,
  maxBytes: MAX_DOCUMENT_MEGABYTES * MEGABYTE,
  input: byDocumentId.extend({ kind: documentKindSchema, fileName: z.string().max(500).default('') }),
  output: loanDocumentSchema,
});

export const getDocument = defineEndpoint({
  method: 'get',
  path: '/applications/{id}/documents/{documentId}',
  summary: "A document's file. A view by staff is written to the audit log",
  access: 'participant',
  input: byDocumentId,
  output: fileOutput,
});

export const deleteDocument = defineEndpoint({
  method: 'delete',
  path: '/applications/{id}/documents/{documentId}',
  summary: 'Remove a document from a draft',
  access: 'owner',
  input: byDocumentId,
  output: noOutput,
});

const paper = { method: 'get', access: 'participant', input: byId, output: fileOutput } as const;

export const getLetter = defineEndpoint({
  ...paper,
  path: '/applications/{id}/letter',
  summary: 'The pre-approval letter as a PDF, while the application is approved on unexpired terms',
});

export const getDeclineNotice = defineEndpoint({
  ...paper,
  path: '/applications/{id}/decline-notice',
  summary: 'The notice of a decline as a PDF',
});

export const getValuationCopy = defineEndpoint({
  ...paper,
  path: '/applications/{id}/valuation',
  summary: 'A PDF copy of the valuation that was submitted with the application',
});
