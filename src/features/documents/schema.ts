import { z } from 'zod';

import type { IsoDate } from '@/lib/dates';
import { countrySchema, dateSchema, textOfAtMost } from '@/shared/schemas';

export const DOCUMENT_TYPES = [
  'passport',
  'visa',
  'id_card',
  'driver_licence',
  'residence_permit',
  'other',
] as const;
export const SEXES = ['F', 'M', 'X'] as const;
const VISA_ENTRIES = ['single', 'double', 'multiple'] as const;
const VISA_KINDS = ['short', 'long'] as const;
const MOST_DAYS_ALLOWED = 3650;
const DAYS_ERROR = `Enter a number of days from 1 to ${MOST_DAYS_ALLOWED}`;

/** What is printed on a document. Forms, CSV and smart fill all answer to these rules. */
export const documentFieldsSchema = z
  .object({
    type: z.enum(DOCUMENT_TYPES),
    /** What an "other" document is, such as "Travel insurance". */
    title: textOfAtMost(40).nullable(),
    number: textOfAtMost(40),
    surname: textOfAtMost(100),
    givenNames: textOfAtMost(100),
    nationality: countrySchema.or(z.literal('')),
    issuingCountry: countrySchema,
    birthDate: dateSchema.nullable(),
    sex: z.enum(SEXES).nullable(),
    issueDate: dateSchema.nullable(),
    expiryDate: dateSchema.nullable(),
    visaCategory: textOfAtMost(40).nullable(),
    entries: z.enum(VISA_ENTRIES).nullable(),
    visaKind: z.enum(VISA_KINDS).nullable(),
    daysAllowed: z.int(DAYS_ERROR).min(1, DAYS_ERROR).max(MOST_DAYS_ALLOWED, DAYS_ERROR).nullable(),
    /** A visa's first day, where that is not its issue date. */
    validFrom: dateSchema.nullable(),
    isSchengen: z.boolean(),
    /** An ESTA, ETA, ETIAS or e-visa, which ends with its passport. */
    isElectronic: z.boolean(),
  })
  .refine(({ type, number }) => type === 'other' || number !== '', {
    path: ['number'],
    error: 'Enter the document number',
  })
  .refine(({ surname, givenNames }) => surname !== '' || givenNames !== '', {
    path: ['surname'],
    error: 'Enter the holder’s name',
  })
  .refine(({ issueDate, expiryDate }) => !issueDate || !expiryDate || issueDate <= expiryDate, {
    path: ['expiryDate'],
    error: 'The expiry date is before the issue date',
  })
  .refine(({ validFrom, expiryDate }) => !validFrom || !expiryDate || validFrom <= expiryDate, {
    path: ['validFrom'],
    error: 'The first day is after the expiry date',
  })
  .refine(({ birthDate, issueDate }) => !birthDate || !issueDate || birthDate <= issueDate, {
    path: ['issueDate'],
    error: 'The issue date is before the date of birth',
  });

export type DocumentRules = typeof documentFieldsSchema;

/** The same, with the one rule that depends on the day. */
export function documentFieldsSchemaOn(today: IsoDate): DocumentRules {
  return documentFieldsSchema.refine(({ birthDate }) => !(birthDate && birthDate > today), {
    path: ['birthDate'],
    error: 'This day is still to come',
  });
}
