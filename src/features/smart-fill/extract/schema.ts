import { z } from 'zod';

import { documentFieldsSchema } from '@/features/documents/headless';

/** What `POST /smartfill` takes, for each side. */
export const LARGEST_IMAGE_MEGABYTES = 8;
export const LARGEST_IMAGE_MEGAPIXELS = 25;

const fieldsSchema = z.object(documentFieldsSchema.shape);

export const smartFillResultSchema = z.object({
  /** Only the fields that were found. */
  fields: fieldsSchema.partial(),
  /** From 0 to 1: the share of the main fields that were found, an unsure one counting half. */
  confidence: z.number().min(0).max(1),
  unsureFields: z.array(fieldsSchema.keyof()),
  failedFields: z.array(fieldsSchema.keyof()),
  /** Other details by readable name, such as "Address". */
  extra: z.record(z.string(), z.string()),
  mrzRaw: z.string().nullable(),
});
