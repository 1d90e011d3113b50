import { readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { signIn } from '@flipwright/core/api/auth';
import { getDeal, listDeals } from '@flipwright/core/api/deals';
import { getBuyBox } from '@flipwright/core/api/leads';
import { getLoanFile, getQueue } from '@flipwright/core/api/loan-staff';
import { getDocument, listApplications, listMessages } from '@flipwright/core/api/loans';
import { geocode } from '@flipwright/core/api/properties';
import { describe, expect, test } from 'vitest';
import { readMigrations } from '../../infra/database/migrations';
import type { Settings } from '../../infra/settings';
import { TestClient } from '../../testing/client';
import { submitInvented, TINY_PDF } from '../../testing/loans';
import { TOWN } from '../../testing/market';
import { TEST_PASSWORD } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { moveToPostgres } from '../move';
import { restoreBackup } from '../restore';
import { openForUse } from '../upgrade';
import { environmentOf } from './command';
import { FIXTURE, FIXTURES_FOLDER } from './format-fixture';
import { blankInstall, query } from './installs';

async function expectFixtureIn(settings: Settings) {
  await (await openForUse(settings)).release();
  const { url, stranger } = await startTestServer({ environment: environmentOf(settings) });
  const signedIn = async (email: string) =>
    new TestClient(url, (await stranger.call(signIn, { email, password: TEST_PASSWORD })).token);
  const [member, admin] = [await signedIn(FIXTURE.memberEmail), await signedIn(FIXTURE.adminEmail)];

  const { deals } = await member.call(listDeals, {});
  expect(deals).toMatchObject([{ profit: 42_400 }]);
  expect((await member.call(getDeal, { id: deals[0]!.id })).worksheet.compSet.comps).toHaveLength(5);
  expect(JSON.stringify(await member.call(getBuyBox, {}))).toContain(TOWN.zip);
  expect((await member.call(geocode, { q: '1 Bargain' })).results[0]?.label).toContain(FIXTURE.listedAddress);

  const { applications } = await member.call(listApplications, {});
  expect(applications).toMatchObject([{ status: 'pre_approved' }]);
  const { id } = applications[0]!;
  expect((await member.call(getDocument, { id, documentId: FIXTURE.documentId })).bytes).toEqual(TINY_PDF);
  expect(JSON.stringify(await member.call(listMessages, { id }))).toContain(FIXTURE.message);
  const { reference, borrowerName } = await admin.call(getLoanFile, { id });
  expect((await admin.call(getQueue, { q: `${borrowerName} ${reference}` })).applications).toMatchObject([{ id }]);
  await submitInvented(member, { address: '5 Later Ln, Mesa AZ' });
}

test('the present format has a fixture: `npm run db:fixture` writes it', () => {
  expect(readdirSync(FIXTURES_FOLDER)).toContain(`format-${readMigrations({}).length}`);
});

describe.each(readdirSync(FIXTURES_FOLDER))('%s', (name) => {
  test('its data folder opens', async () => {
    const settings = await blankInstall();
    await cp(join(FIXTURES_FOLDER, name, 'data'), settings.DATA_DIR, { recursive: true });
    if (settings.DATABASE_URL) await moveToPostgres(settings);
    await expectFixtureIn(settings);
  });

  test('its backup restores', async () => {
    const settings = await blankInstall();
    await restoreBackup(settings, join(FIXTURES_FOLDER, name, 'backup.tar.gz'));
    await expectFixtureIn(settings);
  });
});

test('an undecided application from the first format gains its deadline and its search words', async () => {
  const settings = await blankInstall();
  const migrations = readMigrations(settings).slice(0, 1);
  await restoreBackup(settings, join(FIXTURES_FOLDER, 'format-1', 'backup.tar.gz'), { migrations });
  await query(settings, "update applications set status = 'in_review', submitted_at = '2024-01-31T23:59:59.000Z'");
  await (await openForUse(settings)).release();
  const [rows] = await query(settings, 'select decide_by, search_text from applications');
  expect(rows).toEqual([{ decide_by: '2024-03-01', search_text: expect.stringContaining(' larkspur') }]);
});
