import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';
import { requiredText } from '../text';
import { answersSchema, applicationKindSchema } from './answers';
import { declineSchema } from './decline';
import { documentKindSchema, loanDocumentSchema, sideSchema } from './documents';
import { eligibilitySchema } from './eligibility';
import { loanProductSchema } from './product';
import { applicationStatusSchema } from './status';
import { termsSchema } from './terms';

export const MAX_MESSAGES = 2000;
export const MAX_CONDITIONS = 50;
export const MAX_NOTES = 200;
export const MAX_MESSAGE_LENGTH = 4000;

export const applicationSummarySchema = z.object({
  id: z.string(),
  /** Short enough to read out on the phone. */
  reference: z.string(),
  kind: applicationKindSchema,
  status: applicationStatusSchema,
  dealId: z.string().nullable(),
  borrowerName: z.string(),
  /** Empty for a pre-approval with no home yet. */
  address: z.string(),
  /** That of the latest terms, or else the amount asked for. */
  loanAmount: z.int().nullable(),
  closingDate: calendarDateSchema.nullable(),
  /** The last day for telling the applicant of a decision. Null unless one is awaited. */
  decideBy: calendarDateSchema.nullable(),
  isSample: z.boolean(),
  expertId: z.string().nullable(),
  expertName: z.string().nullable(),
  /** Messages from the other side that the caller's side has not read. */
  unread: z.int(),
  submittedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  /** Set when the borrower deleted their account. */
  closedAt: timestampSchema.nullable(),
});
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

const timelineEventSchema = z.object({
  id: z.int(),
  kind: z.enum(['status', 'assigned', 'terms']),
  /** The status once the event had happened. */
  status: applicationStatusSchema,
  /** The expert who was assigned, or else the person who acted. Null for the server and for deleted accounts. */
  personName: z.string().nullable(),
  at: timestampSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export const CONDITION_STATE_LABELS = { open: 'Needed', met: 'Met', waived: 'Waived' } as const;
export const conditionInputSchema = z.object({
  text: requiredText(300, 'Say what is needed.'),
  /** Set when a document answers it. */
  documentKind: documentKindSchema.nullable().default(null),
  state: z.enum(['open', 'met', 'waived']).default('open'),
});
const conditionSchema = conditionInputSchema.extend({ id: z.string(), createdAt: timestampSchema });
export type Condition = z.infer<typeof conditionSchema>;

const pricingSchema = z.object({ product: loanProductSchema, eligibility: eligibilitySchema });

/** What the borrower and the staff both see. */
export const applicationSchema = applicationSummarySchema.extend({
  answers: answersSchema,
  /** The deal's own, or else the usual one. Cash to close depends on it. */
  buyClosingPct: z.number(),
  /** The words that were agreed to, and when. */
  consent: z.object({ text: z.string(), at: timestampSchema }).nullable(),
  /** The chosen product as it stood on the day of submitting. */
  pricing: pricingSchema.nullable(),
  expert: z.object({ name: z.string(), email: z.string(), phone: z.string().nullable() }).nullable(),
  timeline: z.array(timelineEventSchema),
  /** Newest first. */
  terms: z.array(termsSchema),
  conditions: z.array(conditionSchema),
  documents: z.array(loanDocumentSchema),
  decline: declineSchema.nullable(),
});
export type Application = z.infer<typeof applicationSchema>;

export const messageBodySchema = requiredText(MAX_MESSAGE_LENGTH, 'Write a message.');
export const messageSchema = z.object({
  id: z.string(),
  /** Counts up from 1 within an application. */
  number: z.int(),
  side: sideSchema,
  senderName: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const noteBodySchema = requiredText(MAX_MESSAGE_LENGTH, 'Write a note.');
/** For staff alone. */
export const noteSchema = z.object({
  id: z.string(),
  authorName: z.string(),
  body: z.string(),
  writtenAt: timestampSchema,
});
