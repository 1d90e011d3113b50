import { fileURLToPath } from 'node:url';

/** A folder for each version of the format, holding `data/` and `backup.tar.gz`. */
export const FIXTURES_FOLDER = fileURLToPath(new URL('fixtures', import.meta.url));

export const FIXTURE = {
  memberEmail: 'member@example.com',
  adminEmail: 'admin@example.com',
  documentId: 'contract',
  message: 'When can we close?',
  listedAddress: '1 Bargain St',
};
