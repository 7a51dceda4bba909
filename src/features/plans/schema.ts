import { z } from 'zod';

import { attachmentSchema } from '@/features/attachments/headless';
import { dateSchema, textOfAtMost } from '@/shared/schemas';

export const LONGEST_STEP = 200;

export const stepSchema = z.object({
  id: z.string(),
  text: textOfAtMost(LONGEST_STEP),
  done: z.boolean(),
});

export const planInputSchema = z
  .object({
    kind: z.enum(['renewal', 'standalone']),
    documentId: z.string().nullable(),
    profileId: z.string(),
    title: textOfAtMost(100).min(1, 'Enter a title'),
    targetDate: dateSchema.nullable(),
    /** 09:00 local time on the chosen day. It fires only while the plan is open. */
    remindAt: z.iso.date().nullable(),
    notes: textOfAtMost(5000),
    steps: z.array(stepSchema).transform((steps) => steps.filter(({ text }) => text !== '')),
    attachments: z.array(attachmentSchema),
  })
  .refine(({ kind, documentId }) => kind === 'standalone' || documentId !== null, {
    path: ['documentId'],
    error: 'Pick the document to renew',
  });
