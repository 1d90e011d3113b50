import { randomUUID } from 'node:crypto';
import * as api from '@flipwright/core/api/community';
import type { InputOf } from '@flipwright/core/api/endpoint';
import type { TestUser } from '../../testing/client';

export async function joined(member: TestUser, displayName = 'Flipper') {
  await member.call(api.saveMembership, { displayName, acceptsTerms: true });
  return member;
}

export const newPost = (changes: Partial<InputOf<typeof api.createPost>> = {}) => ({
  id: randomUUID(),
  title: 'What do you think?',
  body: '',
  state: 'AZ',
  ...changes,
});

export const newComment = (postId: string, body = 'Looks sound.', arv: number | null = null) => ({
  id: randomUUID(),
  postId,
  body,
  arv,
});

export async function post(member: TestUser, changes?: Parameters<typeof newPost>[0]) {
  return (await member.call(api.createPost, newPost(changes))).post.id;
}

export async function reply(member: TestUser, ...words: Parameters<typeof newComment>) {
  const comment = newComment(...words);
  await member.call(api.addComment, comment);
  return comment.id;
}
