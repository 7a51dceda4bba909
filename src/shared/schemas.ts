import { z } from 'zod';

import { isCountryCode } from '@/lib/countries';
import { isIsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';

export const EARLIEST_DATE = '1900-01-01';
export const LATEST_DATE = '2199-12-31';

/** A real day, in a year that is not a slip of the finger. */
export const dateSchema = z
  .string('Pick a date')
  .refine(isIsoDate, { error: 'This is not a real date', abort: true })
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'Check the year');

export const countrySchema = z.string().refine(isCountryCode, 'Pick a country');

export function textOfAtMost(length: number): z.ZodString {
  return z.string().trim().max(length, `Use at most ${length} characters`);
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0].message);
  return result.data;
}
