import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  account_deleted: 401,
  wrong_credentials: 401,
  unknown_email: 401,
  second_factor_needed: 401,
  forbidden: 403,
  second_factor_setup_needed: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_file: 415,
  too_many_requests: 429,
  internal: 500,
  busy: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every error. `message` is fit to show; `fields` maps a dotted input path to its own message. */
export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The first message for each field. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  return Object.fromEntries([...error.issues].reverse().map((issue) => [issue.path.join('.'), issue.message]));
}
