import { z } from 'zod';
import { emailSchema, newPasswordSchema, passwordSchema, profileSchema, userSchema } from '../accounts';
import { defineEndpoint, noInput, noOutput } from './endpoint';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUp = defineEndpoint({
  method: 'post',
  path: '/auth/sign-up',
  summary: 'Create a member account and sign in',
  access: 'public',
  input: profileSchema.extend({ email: emailSchema, password: newPasswordSchema }),
  output: sessionSchema,
});

export const signIn = defineEndpoint({
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Sign in. An email with no account gets the error code unknown_email',
  access: 'public',
  input: z.object({ email: emailSchema, password: passwordSchema }),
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

export const getMe = defineEndpoint({
  method: 'get',
  path: '/me',
  summary: 'The signed-in user',
  access: 'signedIn',
  input: noInput,
  output: userSchema,
});
