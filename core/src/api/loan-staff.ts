import { z } from 'zod';
import { roleSchema } from '../accounts';
import { timestampSchema } from '../calendar';
import {
  applicationSchema,
  applicationStatusSchema,
  applicationSummarySchema,
  conditionInputSchema,
  declineReasonSchema,
  DEFAULT_RETENTION_MONTHS,
  loanRatiosSchema,
  loanValuationSchema,
  MAX_DECLINE_REASONS,
  MIN_RETENTION_MONTHS,
  noteBodySchema,
  noteSchema,
  SUBMITTED_STATUSES,
  termsInputSchema,
} from '../loans';
import { byId, defineEndpoint, idSchema, noInput, noOutput } from './endpoint';

export const QUEUE_PAGE_SIZE = 50;
/** Counting stops here, so that it costs the same at any size. Show it as "99+". */
export const QUEUE_COUNT_LIMIT = 100;

export const queueFilterSchema = z.object({
  status: z.enum(['open', 'all', ...SUBMITTED_STATUSES]).default('open'),
  /** The starts of words in the borrower's or entity's name, the address or the reference. */
  q: z.string().max(200).default(''),
  sort: z.enum(['oldest', 'newest', 'closing']).default('oldest'),
  /** `due` is those whose deadline for a decision is near or past. */
  show: z.enum(['all', 'unread', 'due']).default('all'),
  /** For admins: one person's applications, or "none" for those that wait for someone. */
  expertId: idSchema.optional(),
});
export type QueueFilter = z.infer<typeof queueFilterSchema>;

export const getQueue = defineEndpoint({
  method: 'get',
  path: '/staff/applications',
  summary: "A page of the queue: an expert's own applications, or all submitted ones for an admin",
  access: 'staff',
  input: queueFilterSchema.extend({ cursor: z.string().max(200).optional() }),
  output: z.object({
    applications: z.array(applicationSummarySchema),
    nextCursor: z.string().nullable(),
    /** These heed `expertId`, but not the other filters. */
    counts: z.record(z.enum([...SUBMITTED_STATUSES, 'unread', 'due']), z.int()),
  }),
});

/** All that staff see of an application. */
export const loanFileSchema = applicationSchema.extend({
  /** Null once the borrower has deleted their account. */
  borrowerEmail: z.string().nullable(),
  /** Of `loanAmount`, on the borrower's own figures. */
  ratios: loanRatiosSchema.nullable(),
  /** Null when no deal was attached. */
  valuation: loanValuationSchema.nullable(),
  /** Newest first. */
  notes: z.array(noteSchema),
});
export type LoanFile = z.infer<typeof loanFileSchema>;

const onFile = { access: 'assignedStaff', output: loanFileSchema } as const;
const byConditionId = byId.extend({ conditionId: idSchema });

export const getLoanFile = defineEndpoint({
  ...onFile,
  method: 'get',
  path: '/staff/applications/{id}',
  summary: 'An application with its ratios, valuation and private notes',
  input: byId,
});

export const changeStatus = defineEndpoint({
  ...onFile,
  method: 'put',
  path: '/applications/{id}/status',
  summary: 'Approve, decline, fund or reopen. An impossible move, or a `from` that no longer holds, gets 409',
  input: byId.extend({
    status: applicationStatusSchema,
    from: applicationStatusSchema.optional(),
    /** A decline needs at least one. */
    reasons: z.array(declineReasonSchema).max(MAX_DECLINE_REASONS).default([]),
  }),
});

export const issueTerms = defineEndpoint({
  ...onFile,
  method: 'post',
  path: '/staff/applications/{id}/terms',
  summary: 'Issue a new version of the terms, valid for 90 days. Repeating a termsId issues nothing new',
  input: byId.extend({ termsId: idSchema, ...termsInputSchema.shape }),
});

export const saveCondition = defineEndpoint({
  ...onFile,
  method: 'put',
  path: '/staff/applications/{id}/conditions/{conditionId}',
  summary: 'Add a condition, or mark it met or waived. The borrower sees it',
  input: byConditionId.extend(conditionInputSchema.shape),
});

export const deleteCondition = defineEndpoint({
  ...onFile,
  method: 'delete',
  path: '/staff/applications/{id}/conditions/{conditionId}',
  summary: 'Remove a condition',
  input: byConditionId,
});

export const addNote = defineEndpoint({
  ...onFile,
  method: 'post',
  path: '/staff/applications/{id}/notes',
  summary: 'Add a note that only staff see',
  input: byId.extend({ noteId: idSchema, body: noteBodySchema }),
});

export const listAssignees = defineEndpoint({
  method: 'get',
  path: '/staff/assignees',
  summary: 'Active staff, with how many open applications each has',
  access: 'admin',
  input: noInput,
  output: z.object({
    assignees: z.array(z.object({ id: z.string(), name: z.string(), role: roleSchema, openCount: z.int() })),
  }),
});

/** Each takes milliseconds of the write lock. */
export const MAX_ASSIGNED_AT_ONCE = 50;

export const assignApplications = defineEndpoint({
  method: 'put',
  path: '/staff/assignments',
  summary: 'Assign applications to an active expert or admin, or share them out. All of them move, or none',
  access: 'admin',
  input: z.object({
    ids: z.array(idSchema).min(1).max(MAX_ASSIGNED_AT_ONCE),
    /** Null gives each to the least busy expert who holds none of them. */
    expertId: idSchema.nullable(),
  }),
  output: noOutput,
});

const MONTHS_MESSAGE = `Enter ${MIN_RETENTION_MONTHS} to 600 months.`;
export const retentionSchema = z.object({
  months: z.coerce
    .number<number>(MONTHS_MESSAGE)
    .int(MONTHS_MESSAGE)
    .min(MIN_RETENTION_MONTHS, MONTHS_MESSAGE)
    .max(600, MONTHS_MESSAGE)
    .default(DEFAULT_RETENTION_MONTHS),
});

export const previewPurge = defineEndpoint({
  method: 'get',
  path: '/staff/retention',
  summary: "How many deleted accounts' applications are kept, and how many are past the retention period",
  access: 'admin',
  input: retentionSchema,
  output: z.object({ closed: z.int(), due: z.int(), closedBefore: timestampSchema }),
});

export const purgeApplications = defineEndpoint({
  method: 'post',
  path: '/staff/retention/purge',
  summary: 'Delete for good the closed applications that are past the retention period, files included',
  access: 'admin',
  input: retentionSchema,
  output: z.object({ purged: z.int() }),
});
