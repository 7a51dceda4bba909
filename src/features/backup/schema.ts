import { z } from 'zod';

export const summarySchema = z.object({
  kind: z.literal('summary'),
  createdAt: z.iso.datetime(),
  databaseVersion: z.int(),
  counts: z.record(z.enum(['profiles', 'documents', 'visits', 'plans', 'files']), z.int()),
});

/** A backup is a summary, pages of rows, files and an end mark, in that order. */
export const entrySchema = z.discriminatedUnion('kind', [
  summarySchema,
  z.object({
    kind: z.literal('rows'),
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
  }),
  // The next frame holds the file's bytes.
  z.object({ kind: z.literal('file'), name: z.string() }),
  z.object({ kind: z.literal('end') }),
]);
