import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ sit at the same depth, so the paths hold from both.
const fromServerRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = fromServerRoot('migrations');
export const WORKER_BUNDLE = fromServerRoot('dist/worker.js');
export const PDF_WORKER_BUNDLE = fromServerRoot('dist/pdf-worker.js');
export const APPEND_WORKER_BUNDLE = fromServerRoot('dist/append-worker.js');
export const CHECKPOINT_WORKER_BUNDLE = fromServerRoot('dist/checkpoint-worker.js');
export const SPOOL_WORKER_BUNDLE = fromServerRoot('dist/spool-worker.js');
export const CSV_WORKER_BUNDLE = fromServerRoot('dist/csv-worker.js');
export const WEB_APP_FOLDER = fromServerRoot('../app/dist');
