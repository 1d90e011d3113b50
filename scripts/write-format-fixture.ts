// Writes the invented data folder and backup of the present format, which every later version must open.
import { cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sendMessage, uploadDocument } from '@flipwright/core/api/loans';
import SqliteConnection from 'better-sqlite3';
import { sessions } from '../server/src/accounts/schema';
import { readMigrations } from '../server/src/infra/database/migrations';
import { sqliteFile } from '../server/src/infra/database/sqlite-file';
import { writeBackup } from '../server/src/operations/backup';
import { FIXTURE, FIXTURES_FOLDER } from '../server/src/operations/tests/format-fixture';
import { runLeadsHere, saveTownBox, seedTown } from '../server/src/testing/leads';
import { addProduct, preApprove, submitInvented, TINY_PDF } from '../server/src/testing/loans';
import { openTestServer } from '../server/src/testing/server';
import { saveInventedDeal } from '../server/src/testing/worksheets';

if (process.env.DATABASE_URL) throw new Error('The fixture is a SQLite folder. Unset DATABASE_URL.');

const server = await openTestServer();
const { db, settings } = server.services;
const member = await server.addUser({ email: FIXTURE.memberEmail });
const admin = await server.addUser({ email: FIXTURE.adminEmail, role: 'admin' });
await server.addUser({ role: 'expert' });
await seedTown(server);
await saveTownBox(member);
await runLeadsHere(server);
await addProduct(admin);
const { id } = await submitInvented(member, { dealId: (await saveInventedDeal(member)).id });
await member.call(uploadDocument, { id, documentId: FIXTURE.documentId, kind: 'purchase_contract' }, TINY_PDF);
await member.call(sendMessage, { id, body: FIXTURE.message });
await preApprove(admin, id);
await db.transaction(async (tx) => void (await tx.delete(sessions)));

const folder = join(FIXTURES_FOLDER, `format-${readMigrations({}).length}`);
const data = join(folder, 'data');
await rm(folder, { recursive: true, force: true });
await mkdir(data, { recursive: true });
await writeBackup(settings, join(folder, 'backup.tar.gz'));
await cp(join(settings.DATA_DIR, 'files'), join(data, 'files'), { recursive: true });
const original = new SqliteConnection(sqliteFile(settings.DATA_DIR));
original.prepare('vacuum into ?').run(sqliteFile(data));
original.close();
// Small pages, as most tables have a row or none.
new SqliteConnection(sqliteFile(data)).exec('pragma journal_mode = delete; pragma page_size = 512; vacuum').close();
await server.close();
console.log(`Wrote ${folder}`);
