import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { knownFactsSchema } from '../properties';
import { importChoicesSchema } from './choices';
import { columnMappingSchema } from './fields';
import { importReportSchema } from './report';

/** `reading` ends in `previewed`, and `importing` in `imported`. Either can end in `failed`. */
export const UPLOAD_STATUSES = ['reading', 'previewed', 'importing', 'imported', 'failed'] as const;
export type UploadStatus = (typeof UPLOAD_STATUSES)[number];

const exampleSchema = knownFactsSchema.pick({ beds: true, baths: true, sqft: true }).extend({
  line: z.int(),
  label: z.string(),
  event: z.string(),
  price: z.int().nullable(),
});

export const previewSchema = z.object({
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  /** The column that each field is read from. */
  mapping: columnMappingSchema,
  /** The first homes, as they were understood. */
  examples: z.array(exampleSchema),
  /** Null when the rows cannot be read until the obstacle is cleared. */
  report: importReportSchema.nullable(),
  /** What stops the import, and the choice that clears it, if one does. */
  obstacle: z.object({ choice: importChoicesSchema.keyof().nullable(), message: z.string() }).nullable(),
});
export type Preview = z.infer<typeof previewSchema>;

/** A file on its way to becoming a dataset. */
export const uploadSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  /** An admin's upload serves everyone. */
  isShared: z.boolean(),
  status: z.enum(UPLOAD_STATUSES),
  /** From 0 to 1, while reading or importing. */
  progress: z.number(),
  choices: importChoicesSchema,
  preview: previewSchema.nullable(),
  error: z.string().nullable(),
  /** The same file had been imported before, so nothing changed. */
  wasAlreadyImported: z.boolean(),
  createdAt: timestampSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

export function isAtWork({ status }: Pick<Upload, 'status'>): boolean {
  return status === 'reading' || status === 'importing';
}
