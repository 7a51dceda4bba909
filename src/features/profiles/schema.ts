import { z } from 'zod';

import { textOfAtMost } from '@/shared/schemas';

const RELATIONS = ['self', 'partner', 'child', 'other'] as const;

export const profileInputSchema = z.object({
  name: textOfAtMost(40).min(1, 'Enter a name'),
  relation: z.enum(RELATIONS),
});
