import { z } from 'zod';
import {
  codeSchema,
  deviceKeySchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  profileSchema,
  userSchema,
} from '../accounts';
import { defineEndpoint, noInput, noOutput } from './endpoint';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const claimantSchema = z.object({ email: emailSchema, deviceKey: deviceKeySchema.optional() });
/** From the authenticator app, or a recovery code. Where one is needed and missing, the error is second_factor_needed. */
const secondFactorCode = codeSchema.optional();

export const signUp = defineEndpoint({
  method: 'post',
  path: '/auth/sign-up',
  summary: 'Create a member account and sign in',
  access: 'public',
  input: claimantSchema.extend({ ...profileSchema.shape, password: newPasswordSchema }),
  output: sessionSchema,
});

export const signIn = defineEndpoint({
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Sign in. An email with no account gets the error code unknown_email',
  access: 'public',
  input: claimantSchema.extend({ password: passwordSchema, secondFactorCode }),
  output: sessionSchema,
});

export const signOut = defineEndpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'signedIn',
  input: noInput,
  output: noOutput,
});

export const requestPasswordReset = defineEndpoint({
  method: 'post',
  path: '/auth/reset-code',
  summary: 'Email a single-use code for choosing a new password',
  access: 'public',
  input: z.object({ email: emailSchema }),
  output: noOutput,
});

export const resetPassword = defineEndpoint({
  method: 'post',
  path: '/auth/reset-password',
  summary: 'Choose a new password with a reset code, end every session and sign in',
  access: 'public',
  input: claimantSchema.extend({ code: codeSchema, password: newPasswordSchema, secondFactorCode }),
  output: sessionSchema,
});

export const confirmEmail = defineEndpoint({
  method: 'post',
  path: '/auth/confirm-email',
  summary: 'Confirm an address with the token from its email',
  access: 'public',
  input: z.object({ token: codeSchema }),
  output: z.object({ email: z.string() }),
});

export const getMe = defineEndpoint({
  method: 'get',
  path: '/me',
  summary: 'The signed-in user. The token of a deleted account gets the error code account_deleted',
  access: 'signedIn',
  input: noInput,
  output: userSchema,
});
