import { countOf } from '@/lib/text';

import type { RollingLimit, StayLimit } from '../types';

/** Null for a rule without a limit. */
function limitInWords({
  maxDays,
  windowDays,
  daysPerVisit,
  monthsPerVisit,
}: Partial<StayLimit>): string | null {
  if (maxDays) return `${countOf(maxDays, 'day')} in any ${windowDays}`;
  if (daysPerVisit) return `${countOf(daysPerVisit, 'day')} each visit`;
  return monthsPerVisit ? `${countOf(monthsPerVisit, 'month')} each visit` : null;
}

/** For the middle of a sentence. */
export const limitNames = {
  rolling: ({ maxDays, windowDays }: RollingLimit): string => `the ${maxDays}/${windowDays} rule`,
  eachVisit: (limit: StayLimit): string => `the limit of ${limitInWords(limit)}`,
  visaDays: (days: number): string => `the visa’s limit of ${countOf(days, 'day')}`,
  allowedUntil: 'the date given at the border',
  visaEnd: 'the visa’s end',
  permitEnd: 'the permit’s end',
  ruleEnd: 'the rule’s end',
  passportEnd: 'the passport’s expiry',
  plans: 'the days that later trips need',
};

export const ruleStrings = {
  title: 'Stay rule',
  limitInWords,
  section: 'Visas and limits',
  noLimit: 'No limit entered',
  noVisaNeeded: 'No visa needed',
  visaFreeLimit: 'Visa-free limit',
  withoutVisa: (place: string, name: string): string => `${place} without a visa · ${name}`,
  addVisa: 'Add a visa',
  howToSetLimit: 'To enter how long a stay may last, add the visa or say that none is needed.',

  offerTitle: 'Know when to leave',
  offerMessage:
    'A stay rule counts the days, gives the day to leave by, and warns before a trip goes over.',
  seePro: 'Get stay rules with Pro',

  kind: 'How is the stay limited?',
  kinds: {
    daysPerVisit: 'Days each visit',
    monthsPerVisit: 'Months each visit',
    maxDays: 'Days in total, like 90 in 180',
  },
  limitNote:
    'Limits change often, so take the number from the country’s own advice. Entry and exit days both count.',
  counts: {
    daysPerVisit: 'Days allowed',
    monthsPerVisit: 'Months allowed',
    maxDays: 'Days allowed',
    windowDays: 'In any period of this many days',
  },
  validitySection: 'Validity',
  validityNotes: {
    visa: 'Only needed where a stay must start later or end sooner than the visa’s own dates.',
    visaFree: 'Only needed where the rule began or ends on a known day.',
  },
  validFrom: 'Valid from',
  validTo: 'Valid to',
  asOnVisa: (date: string): string => `${date}, as on the visa`,
  remove: 'Remove rule',
  removeTitle: 'Remove this stay rule?',
  removeMessage: (subject: string): string => `${subject}. The visits are kept.`,

  badCount: (most: number): string => `Enter a whole number from 1 to ${most}`,
  oneLimit: 'A stay rule has one limit: days in total, or days or months each visit.',
  windowTooShort: 'The period must be longer than the days allowed',
  endsBeforeStart: 'This is before the first valid day',
  notAVisaTitle: 'Not a visa',
  notAVisa: 'A stay rule belongs to a visa, or to a person who needs none for a country.',
};
