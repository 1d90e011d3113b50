import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as api from '@flipwright/core/api/imports';
import type { ImportChoices } from '@flipwright/core/imports';
import type { TestUser } from '../../testing/client';
import type { TestServer } from '../../testing/server';
import { importFile } from '../import-file';
import { openRecords } from '../records/read-records';
import type { ReadRow } from '../records/read-row';
import { openTable } from '../tables/open-table';
import type { ImportFile } from '../tables/table';

export const TODAY = '2026-06-15';

export const fixturePath = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
export const fixture = (name: string) => readFileSync(fixturePath(name), 'utf8');

export const ONE_SALE = `id,address,beds,baths,sqft,homeType,salePrice,saleDate,lat,lng
p_1,"12 Quill Ct, Tarnwick AZ",3,2,1480,single_family,318000,2024-03-11,33.41,-111.83
`;

export function fileOf(content: string | Uint8Array, name = 'homes.csv', chunkSize = 65_536): ImportFile {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    async *bytes() {
      for (let start = 0; start < bytes.length; start += chunkSize) yield bytes.subarray(start, start + chunkSize);
    },
  };
}

export async function rowsOf(content: string | Uint8Array, choices: ImportChoices = {}, chunkSize?: number) {
  const reader = await openRecords(await openTable(fileOf(content, 'homes', chunkSize)), choices, TODAY);
  const rows: ReadRow[] = [];
  for await (const batch of reader.batches()) rows.push(...batch);
  return rows;
}

/** Each row's record, or the reason why it was skipped. */
export async function recordsOf(content: string | Uint8Array, choices?: ImportChoices, chunkSize?: number) {
  return (await rowsOf(content, choices, chunkSize)).map((row) => row.record ?? row.reason);
}

export function importText(
  server: TestServer,
  content: string,
  ownerId: string | null = null,
  choices: ImportChoices = {},
) {
  return importFile(server.services, { file: fileOf(content), ownerId, choices }, { actorId: null });
}

export const upload = (user: TestUser, content: string | Uint8Array = ONE_SALE, fileName = 'homes.csv') =>
  user.call(api.uploadFile, { fileName }, content);
