import { z } from 'zod';

import { documentFieldsSchema } from '@/features/documents/headless';

/** What `POST /smartfill` takes, for each side. */
export const LARGEST_IMAGE_MEGABYTES = 8;
export const LARGEST_IMAGE_MEGAPIXELS = 25;

export const fieldsSchema = z.object(documentFieldsSchema.shape);
const fieldNames = z.array(fieldsSchema.keyof());

export const readingSchema = z.object({
  /** Only the fields that were found. */
  fields: fieldsSchema.partial(),
  unsureFields: fieldNames,
  failedFields: fieldNames,
  /** Those that show the sides to be of different documents. An older server sends none. */
  mismatchedFields: fieldNames.default([]),
  /** Other details by readable name, such as "Address". */
  extra: z.record(z.string(), z.string()),
  mrzRaw: z.string().nullable(),
});
