import { z } from 'zod';
import { timestampSchema } from '../calendar';
import {
  commentFormSchema,
  commentSchema,
  displayNameSchema,
  postFormSchema,
  postSchema,
  reportFormSchema,
  reportReasonSchema,
  sharedDealSchema,
} from '../community';
import { stateSchema } from '../geo';
import { byId, defineEndpoint, idSchema, noInput, noOutput } from './endpoint';

const namedMemberSchema = z.object({ id: z.string(), displayName: z.string() });

export const membershipSchema = z.object({
  /** Null until the posting terms are accepted. */
  displayName: z.string().nullable(),
  isSuspended: z.boolean(),
  blocked: z.array(namedMemberSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export const threadSchema = z.object({ post: postSchema, comments: z.array(commentSchema) });
export type Thread = z.infer<typeof threadSchema>;

export const getMembership = defineEndpoint({
  method: 'get',
  path: '/community/me',
  summary: 'Your display name, and whom you have blocked',
  access: 'signedIn',
  input: noInput,
  output: membershipSchema,
});

export const saveMembership = defineEndpoint({
  method: 'put',
  path: '/community/me',
  summary: 'Accept the posting terms under a display name, or change that name',
  access: 'signedIn',
  input: z.object({ displayName: displayNameSchema, acceptsTerms: z.literal(true, 'Accept the terms to post.') }),
  output: membershipSchema,
});

export const listPosts = defineEndpoint({
  method: 'get',
  path: '/community/posts',
  summary: 'A page of posts, newest first. Pass `next` as `before` for the following page',
  access: 'signedIn',
  input: z.object({
    state: stateSchema.optional(),
    authorId: idSchema.optional(),
    before: z.coerce.number<number>().int().min(1).optional(),
  }),
  output: z.object({ posts: z.array(postSchema), next: z.int().nullable() }),
});

export const getThread = defineEndpoint({
  method: 'get',
  path: '/community/posts/{id}',
  summary: 'A post with its comments, oldest first',
  access: 'signedIn',
  input: byId,
  output: threadSchema,
});

export const createPost = defineEndpoint({
  method: 'post',
  path: '/community/posts',
  summary:
    'Ask a question or post one of your deals. The caller picks the id; a deal changed since its preview gets 409',
  access: 'signedIn',
  input: postFormSchema.extend({
    id: idSchema,
    deal: z.object({ id: idSchema, version: z.int(), isExact: z.boolean().default(false) }).optional(),
  }),
  output: threadSchema,
});

export const editPost = defineEndpoint({
  method: 'put',
  path: '/community/posts/{id}',
  summary: 'Change the words of your post. Its deal stays as it was posted',
  access: 'owner',
  input: postFormSchema.extend(byId.shape),
  output: threadSchema,
});

export const addComment = defineEndpoint({
  method: 'post',
  path: '/community/posts/{postId}/comments',
  summary: "Reply to a post, with your own ARV if it is someone else's deal. The caller picks the id",
  access: 'signedIn',
  input: commentFormSchema.safeExtend({ id: idSchema, postId: idSchema }),
  output: threadSchema,
});

export const editComment = defineEndpoint({
  method: 'put',
  path: '/community/comments/{id}',
  summary: 'Change your comment',
  access: 'owner',
  input: commentFormSchema.safeExtend(byId.shape),
  output: threadSchema,
});

export const deleteEntry = defineEndpoint({
  method: 'delete',
  path: '/community/entries/{id}',
  summary: 'Delete your comment, or your post with its comments',
  access: 'owner',
  input: byId,
  output: noOutput,
});

export const markHelpful = defineEndpoint({
  method: 'put',
  path: '/community/entries/{id}/helpful',
  summary: "Mark someone else's post or comment as helpful, or take the mark back",
  access: 'signedIn',
  input: byId.extend({ isHelpful: z.boolean() }),
  output: noOutput,
});

export const reportEntry = defineEndpoint({
  method: 'post',
  path: '/community/entries/{id}/reports',
  summary: 'Report a post or comment to the moderators',
  access: 'signedIn',
  input: reportFormSchema.extend(byId.shape),
  output: noOutput,
});

export const setBlocked = defineEndpoint({
  method: 'put',
  path: '/community/blocks/{id}',
  summary: "Block or unblock a member. While blocked, neither sees the other's posts or comments",
  access: 'signedIn',
  input: byId.extend({ isBlocked: z.boolean() }),
  output: membershipSchema,
});

export const reportedEntrySchema = z.object({
  id: z.string(),
  /** Null when the entry is itself a post. */
  postId: z.string().nullable(),
  author: namedMemberSchema,
  text: z.string(),
  arv: z.int().nullable(),
  deal: sharedDealSchema.nullable(),
  reports: z.array(
    z.object({
      reason: reportReasonSchema,
      note: z.string(),
      /** What the entry said when it was reported, if it has been edited since. */
      earlierText: z.string().nullable(),
      createdAt: timestampSchema,
    }),
  ),
});
export type ReportedEntry = z.infer<typeof reportedEntrySchema>;

export const getModerationQueue = defineEndpoint({
  method: 'get',
  path: '/staff/moderation',
  summary: 'The 50 reported entries that have waited longest, and the suspended members',
  access: 'admin',
  input: noInput,
  output: z.object({ reported: z.array(reportedEntrySchema), suspended: z.array(namedMemberSchema) }),
});

export const moderateEntry = defineEndpoint({
  method: 'post',
  path: '/staff/moderation/entries/{id}',
  summary: 'Keep an entry and close its reports, or remove it and perhaps suspend its author',
  access: 'admin',
  input: byId.extend({ decision: z.enum(['keep', 'remove', 'suspend']) }),
  output: noOutput,
});

export const liftSuspension = defineEndpoint({
  method: 'delete',
  path: '/staff/moderation/suspensions/{id}',
  summary: 'Let a suspended member post again',
  access: 'admin',
  input: byId,
  output: noOutput,
});
