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
  /** A sheet's rows times its columns, empty cells included. */
  sheetCells: 10_000_000,
  /** For one account. An admin's datasets are shared, and do not count. */
  datasets: 100,
  unfinishedUploads: 5,
  uploadsPerHour: 60,
} as const;
