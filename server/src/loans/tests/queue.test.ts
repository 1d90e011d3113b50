import type { InputOf } from '@flipwright/core/api/endpoint';
import { getQueue } from '@flipwright/core/api/loan-staff';
import { isOpen } from '@flipwright/core/loans';
import { expect, test } from 'vitest';
import type { TestClient } from '../../testing/client';
import { submitInvented } from '../../testing/loans';
import { addManyApplications } from '../../testing/many-applications';
import { startLender } from './lending';

async function allPages(staff: TestClient, filter: InputOf<typeof getQueue>) {
  const ids: string[] = [];
  for (let cursor: string | undefined; ;) {
    const page = await staff.call(getQueue, { ...filter, cursor });
    ids.push(...page.applications.map(({ id }) => id));
    if (!page.nextCursor) return ids;
    cursor = page.nextCursor;
  }
}

test('the queue pages, filters, searches and counts as a plain scan would', async () => {
  const { server, owner, expert, admin } = await startLender();
  const other = await server.addUser({ role: 'expert' });
  const rows = await addManyApplications(server.services, 720, owner.user.id, [expert.user.id, other.user.id]);
  const scan = (keep: (row: (typeof rows)[number]) => unknown, key: 'submittedAt' | 'closingDate' = 'submittedAt') =>
    rows
      .filter(keep)
      .map((row) => `${row[key]} ${row.id}`)
      .sort()
      .map((place) => place.split(' ')[1]);

  expect(await allPages(admin, {})).toEqual(scan((row) => isOpen(row.status)));
  expect(await allPages(admin, { status: 'funded', sort: 'newest' })).toEqual(
    scan((row) => row.status === 'funded').reverse(),
  );
  expect(await allPages(admin, { status: 'all', show: 'unread' })).toEqual(scan((row) => row.staffUnread));
  expect(await allPages(expert, { status: 'all', sort: 'closing', expertId: other.user.id })).toEqual(
    scan((row) => row.expertId === expert.user.id, 'closingDate'),
  );

  const search = (q: string, staff = admin) => allPages(staff, { status: 'all', q });
  expect(await search('mesa LARK')).toEqual(scan((row) => row.address.includes('Larkspur')));
  expect(await search('nunez quill')).toEqual(
    scan((row) => row.borrowerName === 'José Núñez' && row.address.includes('Quillon')),
  );
  expect(await search("o'neil", expert)).toEqual(
    scan((row) => row.borrowerName === "Tom O'Neil" && row.expertId === expert.user.id),
  );
  expect(await search('r719')).toEqual(['invented-719']);
  expect(await search('"nobody%')).toEqual([]);

  expect((await admin.call(getQueue, {})).counts).toMatchObject({ funded: 100, unread: 56 });
  expect((await expert.call(getQueue, {})).counts).toMatchObject({ submitted: 0, funded: 52 });
  expect((await admin.attempt(getQueue, { cursor: 'nonsense' })).status).toBe(400);
});

test('an application with the longest answers is submitted and found', async () => {
  const { owner, admin } = await startLender();
  // Each of these syllables is searched as three letters of three bytes.
  const syllables = (count: number) =>
    Array.from({ length: count }, (_, at) => String.fromCodePoint(0xac01 + ((at * 7919 + count) % 11_000))).join('');
  const answers = { name: syllables(100), address: `9 Elm ${syllables(414)}` };
  const { id } = await submitInvented(owner, answers);
  expect((await admin.call(getQueue, { q: `elm ${answers.name.slice(0, 3)}` })).applications).toMatchObject([{ id }]);
});
