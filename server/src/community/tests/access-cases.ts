import * as api from '@flipwright/core/api/community';
import { accessCase, type Cast } from '../../testing/access-case';
import { joined, newComment, newPost, post, reply } from './actions';

async function joinAll({ owner, otherMember, expert, admin }: Cast) {
  for (const member of [owner, otherMember, expert, admin]) await joined(member);
}

const ownPost = async ({ owner }: Cast) => post(await joined(owner));
const outsider = async ({ server }: Cast) => joined(await server.addUser());
const outsidersPost = async (cast: Cast) => post(await outsider(cast));
// The second expert arrives after the set-up, and has not accepted the terms.
const withoutTerms = { alsoAllowed: [403] };

export const accessCases = [
  accessCase(api.getMembership, () => ({})),
  accessCase(api.saveMembership, () => ({ displayName: 'Flipper', acceptsTerms: true as const })),
  accessCase(api.listPosts, () => ({})),
  accessCase(api.getThread, async (cast) => ({ id: await ownPost(cast) })),
  accessCase(api.createPost, async (cast) => (await joinAll(cast), newPost()), withoutTerms),
  accessCase(api.editPost, async (cast) => newPost({ id: await ownPost(cast) })),
  accessCase(
    api.addComment,
    async (cast) => (await joinAll(cast), newComment(await outsidersPost(cast))),
    withoutTerms,
  ),
  accessCase(api.editComment, async (cast) => ({
    id: await reply(cast.owner, await ownPost(cast)),
    body: 'Edited',
    arv: null,
  })),
  accessCase(api.deleteEntry, async (cast) => ({ id: await ownPost(cast) })),
  accessCase(api.markHelpful, async (cast) => ({ id: await outsidersPost(cast), isHelpful: true })),
  accessCase(api.reportEntry, async (cast) => ({ id: await outsidersPost(cast), reason: 'spam' as const, note: '' })),
  accessCase(api.setBlocked, async (cast) => ({ id: (await outsider(cast)).user.id, isBlocked: true })),
  accessCase(api.getModerationQueue, () => ({})),
  accessCase(api.moderateEntry, async (cast) => ({ id: await outsidersPost(cast), decision: 'suspend' as const })),
  accessCase(api.liftSuspension, async (cast) => ({ id: (await outsider(cast)).user.id })),
];
