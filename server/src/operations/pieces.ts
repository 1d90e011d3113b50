import { z } from 'zod';
import { FILE_KEY } from '../infra/files/file-store';

const headerSchema = z.object({
  kind: z.literal('header'),
  /** How many migrations the database had had. */
  version: z.int().min(1),
  takenAt: z.iso.datetime(),
  counters: z.record(z.string(), z.int().min(0)),
});

const isCell = (cell: unknown): boolean => cell === null || typeof cell === 'string' || typeof cell === 'number';

const rowsSchema = z
  .object({
    kind: z.literal('rows'),
    table: z.object({ name: z.string(), columns: z.array(z.string()).min(1) }),
    // A schema for each cell would take longer than the rest of a restore.
    rows: z.array(z.custom<(string | number | null)[]>((row) => Array.isArray(row) && row.every(isCell))),
  })
  .refine(({ table, rows }) => rows.every((row) => row.length === table.columns.length));

const fileSchema = z.object({
  kind: z.literal('file'),
  key: z.string().regex(FILE_KEY),
  bytes: z.custom<Uint8Array>((bytes) => bytes instanceof Uint8Array),
});

export const pieceSchema = z.discriminatedUnion('kind', [headerSchema, rowsSchema, fileSchema]);

/** An install travels as a header, then batches of rows, then files, in a form that is the same on both databases. */
export type Piece = z.infer<typeof pieceSchema>;
export type Header = z.infer<typeof headerSchema>;

export interface Tally {
  rows: number;
  files: number;
}

export function countPiece(tally: Tally, piece: Piece): void {
  if (piece.kind === 'rows') tally.rows += piece.rows.length;
  if (piece.kind === 'file') tally.files++;
}
