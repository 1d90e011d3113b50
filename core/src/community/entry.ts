import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { stateSchema } from '../geo';
import { priceSchema } from '../money';
import { textUpTo } from '../text';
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
const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];
export const reportReasonSchema = z.enum(REPORT_REASONS, 'Choose a reason.');

export const displayNameSchema = textUpTo(40)
  .trim()
  .min(2, 'Use at least 2 characters.')
  .regex(/^[^@]*$/, 'Use a name, not an email address.')
  .regex(/^\P{Cc}*$/u, 'Enter the name on one line.');

/** "Dana W." */
export function suggestDisplayName(name: string): string {
  const [first = '', ...rest] = name.replace(/@.*/, '').trim().split(/\s+/);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}

export const postFormSchema = z.object({
  title: textUpTo(120).trim().min(1, 'Say what you would like to know.'),
  body: textUpTo(4000).trim(),
  state: stateSchema,
});
export type PostForm = z.infer<typeof postFormSchema>;

export const commentFormSchema = z
  .object({ body: textUpTo(2000).trim(), arv: priceSchema.nullable() })
  .refine(({ body, arv }) => body !== '' || arv !== null, { path: ['body'], message: 'Write a reply first.' });
export type CommentForm = z.infer<typeof commentFormSchema>;

export const reportFormSchema = z.object({ reason: reportReasonSchema, note: textUpTo(500).trim() });

const authorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Self-reported. */
  flipsCompleted: z.int(),
  isExpert: z.boolean(),
});

/** What posts and comments have in common. */
const entrySchema = z.object({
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
