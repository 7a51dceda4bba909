import type { z } from 'zod';

import type { DocumentLife, TravelDocument } from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import type { Profile } from '@/features/profiles/headless';

import type { questionSchema } from './schema';

export type Question = z.infer<typeof questionSchema>;

export interface HeldDocument<Facts = TravelDocument> {
  document: Facts;
  holder: Holder;
  profile: Profile;
  life: DocumentLife;
}
