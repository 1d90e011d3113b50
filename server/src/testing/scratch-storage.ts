import { hash, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate, readMigrations } from '../infra/database/migrations';
import { connectPostgres } from '../infra/database/postgres-client';

type Query = (statement: string) => Promise<{ rowCount: number | null }>;

async function administer<T>(cluster: string, work: (query: Query) => Promise<T>) {
  const client = await connectPostgres(cluster);
  return work((statement) => client.query(statement)).finally(() => client.end());
}

function databaseUrl(cluster: string, name: string) {
  return Object.assign(new URL(cluster), { pathname: `/${name}` }).href;
}

/** Copying a migrated database is faster than migrating. The first test that needs it makes it for all. */
function makeTemplate(cluster: string) {
  const name = `flipwright_template_${hash('sha1', JSON.stringify(readMigrations({ DATABASE_URL: cluster }))).slice(0, 12)}`;
  return administer(cluster, async (query) => {
    await query('select pg_advisory_lock(1)');
    if ((await query(`select from pg_database where datname = '${name}' and datistemplate`)).rowCount) return name;
    await query(`drop database if exists ${name}`);
    await query(`create database ${name}`);
    await migrate({ DATA_DIR: '', DATABASE_URL: databaseUrl(cluster, name) });
    await query(`alter database ${name} is_template true allow_connections false`);
    return name;
  });
}

let template: Promise<string> | undefined;

/**
 * Settings for an empty data folder and, when the tests run on PostgreSQL and S3, a database with no rows and an
 * empty part of the bucket. With `isBlank` the database has no tables either.
 */
export async function scratchStorage({ isBlank = false } = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'flipwright-test-'));
  const { DATABASE_URL: cluster, S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (cluster) {
    const source = isBlank ? 'template0' : await (template ??= makeTemplate(cluster));
    await administer(cluster, (query) => query(`create database ${name} template ${source}`));
  }
  const bucket = { S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_PREFIX: `${name}/` };
  return {
    environment: { DATA_DIR, DATABASE_URL: cluster && databaseUrl(cluster, name), ...bucket },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
      if (cluster) await administer(cluster, (query) => query(`drop database ${name} with (force)`));
    },
  };
}
