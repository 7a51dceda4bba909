import type { z } from 'zod';

import type { Searchable } from '@/features/search/headless';

import type { questionSchema } from './schema';

export type Question = z.infer<typeof questionSchema>;

/** A document in use, with the date on which it really ends as its expiry. */
export type HeldDocument = Searchable;
