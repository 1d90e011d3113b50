import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty data folder and, when the tests run on PostgreSQL, an empty database. */
export async function scratchStorage() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'flipwright-test-'));
  const cluster = process.env.DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (cluster) await administer(cluster, `create database ${name}`);
  return {
    environment: { DATA_DIR, DATABASE_URL: cluster && new URL(`/${name}`, cluster).href },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
      if (cluster) await administer(cluster, `drop database ${name} with (force)`);
    },
  };
}
