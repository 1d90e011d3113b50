import * as api from '@flipwright/core/api/community';
import { saveDeal } from '@flipwright/core/api/deals';
import { DAY_MS } from '@flipwright/core/calendar';
import { shareDeal } from '@flipwright/core/community';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../accounts/schema';
import { startTestServer } from '../../testing/vitest';
import { INVENTED_LOAN, INVENTED_SUBJECT, inventedWorksheet, saveInventedDeal } from '../../testing/worksheets';
import * as tables from '../schema';
import { joined, newComment, newPost, post, reply } from './actions';

async function twoMembers() {
  const server = await startTestServer();
  return {
    server,
    author: await joined(await server.addUser(), 'Author'),
    reader: await joined(await server.addUser(), 'Reader'),
  };
}

test('no response about a default post holds anything that finds the home, a loan or an email', async () => {
  const { server, author, reader } = await twoMembers();
  const admin = await server.addUser({ role: 'admin' });
  const listing = { price: 203_457, earlierPrice: 219_901, listedOn: '2026-05-17', lastSeenOn: '2026-06-29' };
  const subject = { ...INVENTED_SUBJECT, sqft: 1613, listing };
  const deal = await saveInventedDeal(author, { subject, purchasePrice: listing.price, financing: INVENTED_LOAN });
  const draft = newPost({ deal: { id: deal.id, version: deal.version } });
  const { id } = draft;

  const responses = [
    await author.call(api.createPost, draft),
    await author.call(api.editPost, { ...draft, body: 'Edited' }),
    await reader.call(api.addComment, newComment(id, '', 300_000)),
    await reader.call(api.reportEntry, { id, reason: 'other', note: '' }),
    await reader.call(api.getThread, { id }),
    await reader.call(api.listPosts, { state: 'AZ' }),
    await admin.call(api.getModerationQueue, {}),
  ];
  await server.runJobs();
  // Random ids and the server's port could hold any digits.
  const shown = JSON.stringify([responses, server.sentMail.map(({ text }) => text)])
    .replaceAll(server.url, '')
    .replace(/[\da-f]{8}-[\da-f-]{27}/g, (uuid) => (uuid === deal.id ? uuid : ''))
    .replace(/"\d{4}-[\d-]+T[^"]+"|"roiPct":[\d.]+/g, '');
  const { propertyId, lat, lng, zip, sqft, yearBuilt, lotSqft, lastSalePrice, lastSaleDate } = subject;
  const secrets = [
    ...['Larkspur', 'Quillon', 'invented-comp', propertyId, lat, lng, zip, deal.id],
    ...[sqft, yearBuilt, lotSqft, lastSalePrice, lastSaleDate, deal.arv, deal.profit, ...Object.values(listing)],
    ...[INVENTED_LOAN.loanAmount, 'ratePct', '@example.com', author.user.name],
  ];
  expect(secrets.filter((secret) => shown.includes(String(secret)))).toEqual([]);
  expect(shown).toContain('"city":"Mesa"');
});

test('a post is the snapshot that was previewed, of the poster’s own deal', async () => {
  const { author, reader } = await twoMembers();
  const { id, version, worksheet } = await saveInventedDeal(author);
  const deal = { id, version, isExact: true };
  expect((await reader.attempt(api.createPost, newPost({ deal }))).status).toBe(404);
  const postId = await post(author, { deal });
  await author.call(saveDeal, { id, baseVersion: version, worksheet: inventedWorksheet({ purchasePrice: 1 }) });

  expect((await reader.call(api.getThread, { id: postId })).post.deal).toEqual(shareDeal(worksheet, true));
  expect((await author.attempt(api.createPost, newPost({ deal }))).status).toBe(409);
});

test('the author is stopped from typing the hidden address, and nobody else can probe for it', async () => {
  const { author, reader } = await twoMembers();
  const { id, version } = await saveInventedDeal(author);
  const draft = newPost({ deal: { id, version } });
  const body = 'It is 48 larkspur, by the park';
  expect((await author.attempt(api.createPost, { ...draft, body })).error?.fields).toHaveProperty('body');
  await author.call(api.createPost, draft);
  expect((await author.attempt(api.editPost, { ...draft, title: body })).error?.fields).toHaveProperty('title');
  expect((await author.attempt(api.addComment, newComment(draft.id, body))).status).toBe(400);
  expect((await author.attempt(api.editComment, { id: await reply(author, draft.id), body, arv: null })).status).toBe(
    400,
  );
  expect((await reader.attempt(api.addComment, newComment(draft.id, body))).status).toBe(200);
});

test('posting needs the terms, a doubled request posts once, and ten posts a day is the limit', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  const draft = newPost();
  expect((await member.attempt(api.createPost, draft)).status).toBe(403);
  await joined(member);
  await Promise.all([member.call(api.createPost, draft), member.call(api.createPost, draft)]);
  for (let count = 1; count < 10; count++) await post(member);
  expect((await member.attempt(api.createPost, newPost())).status).toBe(429);
  expect((await member.call(api.listPosts, {})).posts).toHaveLength(10);
});

test('the feed is by state, newest first, in pages', async () => {
  const { server, author, reader } = await twoMembers();
  const ids = [];
  for (let count = 0; count < 25; count++) {
    ids.unshift(await post(author));
    server.advanceClock(DAY_MS / 2);
  }
  const elsewhere = await post(reader, { state: 'WI' });
  const first = await reader.call(api.listPosts, { state: 'AZ' });
  const second = await reader.call(api.listPosts, { state: 'AZ', before: first.next! });
  expect([...first.posts, ...second.posts].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
  expect((await reader.call(api.listPosts, { authorId: reader.user.id })).posts).toMatchObject([{ id: elsewhere }]);
});

test('replies email the other side under their settings, marks count once, and experts carry a badge', async () => {
  const { server, author, reader } = await twoMembers();
  const expert = await joined(await server.addUser({ role: 'expert' }));
  await server.services.db.transaction(async (tx) =>
    tx
      .update(users)
      .set({ mutedTopics: ['replies'] })
      .where(eq(users.id, expert.user.id)),
  );
  const id = await post(author);
  const comment = newComment(id, 'Private opinion');
  await Promise.all([reader.call(api.addComment, comment), reader.call(api.addComment, comment)]);
  await reply(expert, id);
  await reply(author, id, 'Thanks');
  for (const member of [author, author, expert])
    await member.call(api.markHelpful, { id: comment.id, isHelpful: true });
  await expert.call(api.markHelpful, { id: comment.id, isHelpful: false });
  await server.runJobs();

  expect(server.sentMail.map(({ to }) => to).sort()).toEqual([author.user.email, author.user.email, reader.user.email]);
  expect(await author.call(api.getThread, { id })).toMatchObject({
    post: { commentCount: 3 },
    comments: [
      { helpfulCount: 1, isHelpfulToMe: true, author: { displayName: 'Reader', isExpert: false } },
      { helpfulCount: 0, isHelpfulToMe: false, author: { isExpert: true } },
      { body: 'Thanks' },
    ],
  });
  expect((await reader.attempt(api.addComment, newComment(id, '', 300_000))).error?.fields).toHaveProperty('arv');
  expect((await reader.attempt(api.addComment, newComment(comment.id))).status).toBe(404);
});

test('a deleted account leaves nothing in any community table', async () => {
  const { server, author, reader } = await twoMembers();
  const [own, others] = [await post(author), await post(reader)];
  await reply(reader, own);
  await reply(author, others);
  await author.call(api.markHelpful, { id: others, isHelpful: true });
  await author.call(api.reportEntry, { id: others, reason: 'spam', note: '' });
  await reader.call(api.reportEntry, { id: own, reason: 'spam', note: '' });
  await author.call(api.setBlocked, { id: reader.user.id, isBlocked: true });
  await reader.call(api.setBlocked, { id: author.user.id, isBlocked: true });

  const { db } = server.services;
  await db.transaction(async (tx) => void (await tx.delete(users).where(eq(users.id, author.user.id))));
  const counts = await Promise.all(
    Object.entries(tables).map(async ([name, table]) => [name, await db.read.$count(table)]),
  );
  expect(Object.fromEntries(counts)).toEqual({
    communityMembers: 1,
    entries: 1,
    helpfulMarks: 0,
    blocks: 0,
    reports: 0,
  });
});
