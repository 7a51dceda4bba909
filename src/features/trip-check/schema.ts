import { z } from 'zod';

import type { IsoDate } from '@/lib/dates';
import { countrySchema, dateSchema } from '@/shared/schemas';

import { strings } from './strings';
import type { TripInput } from './types';

const pickedDateSchema = z.string().min(1, strings.pickDate).pipe(dateSchema);

export function tripSchema(today: IsoDate): z.ZodType<TripInput, TripInput> {
  return z
    .object({
      travellerIds: z.array(z.string()).min(1, strings.pickSomeone),
      destination: countrySchema,
      entryDate: pickedDateSchema.refine((date) => date >= today, strings.inThePast),
      exitDate: pickedDateSchema,
    })
    .refine(({ entryDate, exitDate }) => exitDate >= entryDate, {
      path: ['exitDate'],
      error: strings.endsBeforeStart,
    });
}
