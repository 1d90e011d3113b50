import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { stateSchema } from '../geo';
import { formatNumber, priceSchema } from '../money';
import { sharedDealSchema } from './shared-deal';

export const MAX_COMMENTS = 200;

export const POSTING_TERMS = [
  'Be honest and civil. No harassment, hate or discrimination.',
  'No advertising, and no asking for money or investors.',
  'Post nobody’s personal details, and only records that you may share.',
  'Other members’ opinions are not appraisals or offers of credit.',
  'Moderators may remove what breaks these terms, and stop its author from posting.',
];

export const REPORT_REASON_LABELS = {
  spam: 'Spam or advertising',
  abuse: 'Harassment or hate',
  privacy: 'Someone’s private details',
  scam: 'A scam or false claims',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASON_LABELS;
export const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];
export const reportReasonSchema = z.enum(REPORT_REASONS, 'Choose a reason.');

const textUpTo = (length: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(length, `Use at most ${formatNumber(length)} characters.`);

export const displayNameSchema = textUpTo(40)
  .min(2, 'Use at least 2 characters.')
  .regex(/^[^@]*$/, 'Use a name, not an email address.');

/** "Dana W." */
export function suggestDisplayName(name: string): string {
  const [first = '', ...rest] = name.replace(/@.*/, '').trim().split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}

export const postFormSchema = z.object({
  title: textUpTo(120).min(1, 'Say what you would like to know.'),
  body: textUpTo(4000),
  state: stateSchema,
});
export type PostForm = z.infer<typeof postFormSchema>;

export const commentFormSchema = z
  .object({ body: textUpTo(2000), arv: priceSchema.nullable() })
  .refine(({ body, arv }) => body !== '' || arv !== null, { path: ['body'], message: 'Write a reply first.' });
export type CommentForm = z.infer<typeof commentFormSchema>;

export const reportFormSchema = z.object({ reason: reportReasonSchema, note: textUpTo(500) });

export const authorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Self-reported. */
  flipsCompleted: z.int(),
  isExpert: z.boolean(),
});
export type Author = z.infer<typeof authorSchema>;

/** What posts and comments have in common. */
export const entrySchema = z.object({
  id: z.string(),
  author: authorSchema,
  body: z.string(),
  helpfulCount: z.int(),
  isHelpfulToMe: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

export const commentSchema = entrySchema.extend({ arv: z.int().nullable() });
export type Comment = z.infer<typeof commentSchema>;

export const postSchema = entrySchema.extend({
  title: z.string(),
  state: z.string(),
  /** Null for a question. */
  deal: sharedDealSchema.nullable(),
  isSample: z.boolean(),
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;
