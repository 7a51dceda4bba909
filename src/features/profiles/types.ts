import type { z } from 'zod';

import type { IsoInstant } from '@/lib/dates';

import type { profileInputSchema } from './schema';

export type ProfileInput = z.infer<typeof profileInputSchema>;

export interface Profile extends ProfileInput {
  id: string;
  createdAt: IsoInstant;
}
