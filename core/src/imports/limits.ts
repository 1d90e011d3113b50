import { MEGABYTE } from '../api/endpoint';

export const IMPORT_LIMITS = {
  fileBytes: 1024 * MEGABYTE,
  uploadBytes: 200 * MEGABYTE,
  rows: 2_000_000,
  columns: 1000,
  rowBytes: MEGABYTE,
  /** A workbook is read whole, so its limits are what bound the memory. */
  workbookBytes: 20 * MEGABYTE,
  unpackedWorkbookBytes: 60 * MEGABYTE,
} as const;
