import type { z } from 'zod';

import type { entrySchema, summarySchema } from './schema';

export type BackupEntry = z.infer<typeof entrySchema>;
export type BackupSummary = z.infer<typeof summarySchema>;
export type RowsEntry = Extract<BackupEntry, { kind: 'rows' }>;

/** Takes how far the work is, from 0 to 1. */
export type OnProgress = (fraction: number) => void;
