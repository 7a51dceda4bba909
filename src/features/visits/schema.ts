import { z } from 'zod';

import { EES_START_DATE } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';
import { countrySchema, dateSchema, textOfAtMost } from '@/shared/schemas';

import { eesStrings, stayStrings, strings } from './strings';
import type { VisitInput } from './types';

const LONGEST_NOTE = 200;
const LONGEST_WINDOW_DAYS = 3650;

export type VisitFields = Omit<VisitInput, 'documentId'>;

export function visitSchema(today: IsoDate): z.ZodType<VisitFields, VisitFields> {
  return z
    .object({
      entryDate: dateSchema,
      exitDate: dateSchema.nullable(),
      note: textOfAtMost(LONGEST_NOTE),
    })
    .refine(({ entryDate, exitDate }) => exitDate === null || exitDate >= entryDate, {
      path: ['exitDate'],
      error: strings.exitBeforeEntry,
    })
    .refine(({ entryDate, exitDate }) => exitDate !== null || entryDate <= today, {
      path: ['exitDate'],
      error: strings.plannedNeedsExit,
    });
}

const dayCountError = stayStrings.badDayCount(LONGEST_WINDOW_DAYS);
const dayCountSchema = z.coerce
  .number<string | number>(dayCountError)
  .int(dayCountError)
  .min(1, { error: dayCountError, abort: true })
  .max(LONGEST_WINDOW_DAYS, { error: dayCountError, abort: true });

export const stayRuleSchema = z
  .object({
    maxDays: dayCountSchema,
    windowDays: dayCountSchema,
    validFrom: dateSchema.nullable(),
    validTo: dateSchema.nullable(),
  })
  // A window no longer than the allowance can never be exceeded, so it would never warn.
  .refine(({ maxDays, windowDays }) => maxDays < windowDays, {
    path: ['windowDays'],
    error: stayStrings.windowTooShort,
  })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: stayStrings.endsBeforeStart,
  });

export const visaFreeSchema = z.object({ passportId: z.string(), destination: countrySchema });

export type VisaFreeStay = z.infer<typeof visaFreeSchema>;

export function eesDateSchema(today: IsoDate): z.ZodType<IsoDate | null> {
  return dateSchema
    .refine((date) => date >= EES_START_DATE, eesStrings.tooEarly)
    .refine((date) => date <= today, eesStrings.inFuture)
    .nullable();
}
