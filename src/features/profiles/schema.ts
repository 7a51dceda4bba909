import { z } from 'zod';

import { textOfAtMost } from '@/shared/schemas';

export const LONGEST_PROFILE_NAME = 40;
const RELATIONS = ['self', 'partner', 'child', 'other'] as const;

export const profileInputSchema = z.object({
  name: textOfAtMost(LONGEST_PROFILE_NAME).min(1, 'Enter a name'),
  relation: z.enum(RELATIONS),
});
