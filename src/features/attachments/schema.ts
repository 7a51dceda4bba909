import { z } from 'zod';

export const attachmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A sealed file's name. */
  path: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
