import { z } from 'zod';
import { timestampSchema } from '../calendar';

export const RESET_CODE_MINUTES = 60;
export const CONFIRMATION_LINK_DAYS = 7;
export const RECOVERY_CODE_COUNT = 10;

/** A typed or pasted code, without its spaces, dashes or letter case. */
export function plainCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function isAuthenticatorCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

export const codeSchema = z
  .string('Enter the code.')
  .max(100, 'That is too long for a code.')
  .overwrite(plainCode)
  .min(1, 'Enter the code.');

export const authenticatorCodeSchema = codeSchema.refine(isAuthenticatorCode, 'Enter the 6 digits that the app shows.');

/** Random, and kept by one install of the app. Others' wrong guesses never block a device that has signed in before. */
export const deviceKeySchema = z.string().regex(/^[\w-]{22,64}$/, 'Use 22 to 64 random letters and digits.');

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  isCurrent: z.boolean(),
  signedInAt: timestampSchema,
  lastSeenAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const securitySchema = z.object({
  /** A new address that takes over once it is confirmed. */
  pendingEmail: z.string().nullable(),
  secondFactorOn: z.boolean(),
  secondFactorRequired: z.boolean(),
  recoveryCodesLeft: z.int(),
});
export type Security = z.infer<typeof securitySchema>;
