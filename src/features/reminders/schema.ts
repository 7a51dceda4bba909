import { z } from 'zod';

export const MAX_OFFSETS = 6;
export const MAX_OFFSET_DAYS = 3650;

const OUT_OF_RANGE = `Enter a whole number from 1 to ${MAX_OFFSET_DAYS}`;

const offsetSchema = z.int(OUT_OF_RANGE).min(1, OUT_OF_RANGE).max(MAX_OFFSET_DAYS, OUT_OF_RANGE);

export const documentOffsetsSchema = z
  .array(offsetSchema)
  .refine((offsets) => new Set(offsets).size === offsets.length, 'You have that reminder already')
  .max(MAX_OFFSETS, `You can have ${MAX_OFFSETS} reminders. Remove one first.`);

// One document can be muted, but not the whole wallet by a stray tap.
export const globalOffsetsSchema = documentOffsetsSchema.min(1, 'Keep at least one reminder');

export const typedOffsetSchema = z.object({
  days: z.string().trim().regex(/^\d+$/, OUT_OF_RANGE).transform(Number).pipe(offsetSchema),
});
