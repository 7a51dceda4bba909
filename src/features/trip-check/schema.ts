import { z } from 'zod';

import type { IsoDate } from '@/lib/dates';
import { countrySchema, dateSchema } from '@/shared/schemas';

import { strings } from './strings';
import type { TripInput } from './types';

export interface TripFormValues {
  holderIds: string[];
  country: string;
  entryDate: IsoDate | null;
  exitDate: IsoDate | null;
}

const pickedDateSchema = z.string().nullable().pipe(dateSchema);

export function tripSchema(today: IsoDate): z.ZodType<TripInput, TripFormValues> {
  return z
    .object({
      holderIds: z.array(z.string()).min(1, strings.pickSomeone),
      country: countrySchema,
      entryDate: pickedDateSchema.refine((date) => date >= today, strings.inThePast),
      exitDate: pickedDateSchema,
    })
    .refine(({ entryDate, exitDate }) => exitDate >= entryDate, {
      path: ['exitDate'],
      error: strings.endsBeforeStart,
    });
}
