import { z } from 'zod';

import { EES_START_DATE } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';
import { countrySchema, dateSchema, textOfAtMost } from '@/shared/schemas';

import { eesStrings, ruleStrings, strings } from './strings';
import type { VisitFields } from './types';

const LONGEST_NOTE = 200;
const MOST_DAYS = 3650;
const MOST_MONTHS = 120;

export function visitSchema(today: IsoDate): z.ZodType<VisitFields, VisitFields> {
  return z
    .object({
      country: countrySchema,
      entryDate: dateSchema,
      exitDate: dateSchema.nullable(),
      allowedUntil: dateSchema.nullable(),
      note: textOfAtMost(LONGEST_NOTE),
    })
    .refine(({ entryDate, exitDate }) => exitDate === null || exitDate >= entryDate, {
      path: ['exitDate'],
      error: strings.exitBeforeEntry,
    })
    .refine(({ entryDate, exitDate }) => exitDate !== null || entryDate <= today, {
      path: ['exitDate'],
      error: strings.plannedNeedsExit,
    })
    .refine(({ entryDate, allowedUntil }) => allowedUntil === null || allowedUntil >= entryDate, {
      path: ['allowedUntil'],
      error: strings.allowedBeforeEntry,
    });
}

function countUpTo(most: number): z.ZodNullable<z.ZodInt> {
  const error = ruleStrings.badCount(most);
  return z.int(error).min(1, { error, abort: true }).max(most, { error, abort: true }).nullable();
}

export const stayRuleSchema = z
  .object({
    maxDays: countUpTo(MOST_DAYS),
    windowDays: countUpTo(MOST_DAYS),
    daysPerVisit: countUpTo(MOST_DAYS),
    monthsPerVisit: countUpTo(MOST_MONTHS),
    validFrom: dateSchema.nullable(),
    validTo: dateSchema.nullable(),
  })
  .refine(
    ({ maxDays, daysPerVisit, monthsPerVisit }) =>
      [maxDays, daysPerVisit, monthsPerVisit].filter((count) => count !== null).length === 1,
    ruleStrings.oneLimit,
  )
  // A window no longer than the allowance can never be exceeded, so it would never warn.
  .refine(({ maxDays, windowDays }) => maxDays === null || maxDays < (windowDays ?? 0), {
    path: ['windowDays'],
    error: ruleStrings.windowTooShort,
  })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: ruleStrings.endsBeforeStart,
  });

export type StayRuleFields = z.infer<typeof stayRuleSchema>;

export function eesDateSchema(today: IsoDate): z.ZodType<IsoDate | null> {
  return dateSchema
    .refine((date) => date >= EES_START_DATE, eesStrings.tooEarly)
    .refine((date) => date <= today, eesStrings.inFuture)
    .nullable();
}
