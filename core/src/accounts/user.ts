import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { stateSchema } from '../geo';
import { wholeNumberBetween } from '../money';

const ROLES = ['member', 'expert', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export function isStaff(role: Role): boolean {
  return role !== 'member';
}

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');
export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const flipsCompletedSchema = wholeNumberBetween(0, 10_000);

export const phoneSchema = z
  .string('Enter a phone number.')
  .trim()
  .max(30, 'Enter a phone number with its area code.')
  .regex(/^\+?(?:[\s().-]*\d){10,15}$/, 'Enter a phone number with its area code.');

export const profileSchema = z.object({
  name: z
    .string('Enter your name.')
    .trim()
    .min(1, 'Enter your name.')
    .max(100, 'Use at most 100 characters.')
    .regex(/^\P{Cc}*$/u, 'Enter your name on one line.'),
  state: stateSchema,
  flipsCompleted: flipsCompletedSchema,
});

export const contactDetailsSchema = profileSchema.extend({ phone: phoneSchema.nullable() });

export const NOTIFICATION_TOPICS = ['leads', 'loanStatus', 'messages', 'replies'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  name: z.string(),
  phone: z.string().nullable(),
  role: roleSchema,
  state: z.string(),
  flipsCompleted: z.int(),
  /** The kinds of email that the user has turned off. */
  mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
