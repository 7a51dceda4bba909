import { z } from 'zod';

import type { IsoDate } from '@/shared/dates';
import { countrySchema, dateSchema } from '@/shared/schemas';

import { strings } from './strings';
import type { TripInput } from './types';

export function tripSchema(today: IsoDate): z.ZodType<TripInput, TripInput> {
  return z
    .object({
      travellerIds: z.array(z.string()).min(1, strings.pickSomeone),
      destination: countrySchema,
      entryDate: dateSchema.refine((date) => date >= today, strings.inThePast),
      exitDate: dateSchema,
    })
    .refine(({ entryDate, exitDate }) => exitDate >= entryDate, {
      path: ['exitDate'],
      error: strings.endsBeforeStart,
    });
}
