import { checkHolds } from '@/lib/checkDigit';
import type { IsoDate } from '@/lib/dates';

import type { ZoneSightings } from './cutIntoParts';
import { FORMATS, type IcaoFormat } from './layouts';
import type { PrintedZone } from './printedZone';
import { readBirth, readExpiry } from './readDates';
import { readNumber } from './readNumber';
import { readOptionalData } from './readOptionalData';
import type { Part } from './types';

const NUMBER_LENGTH = 10;

export interface CheckedParts {
  number: Part;
  birth: Part;
  expiry: Part;
  optional: string;
  tail: string;
}

/** On a card, a filler in place of the check digit says that the number runs on, up to a filler. */
function overflowLength(numbers: string[], optionalData: string): number {
  const runningOn = numbers.filter((one) => /[^<]{9}<$/.test(one));
  return runningOn.length > numbers.length / 2 ? Math.max(0, optionalData.indexOf('<')) : 0;
}

/** Reads the parts that check digits cover, and holds them against the composite check digit. */
export function readCheckedParts(
  sightings: ZoneSightings,
  format: IcaoFormat,
  printed: PrintedZone,
  today: IsoDate,
): CheckedParts {
  const { lengths, closingChecks } = FORMATS[format];
  const birth = readBirth(sightings.birth, printed, today);
  const expiry = readExpiry(sightings.expiry, printed, today);
  const first = readOptionalData(sightings.optional, lengths.optional, 0);
  const last = readOptionalData(sightings.tail, lengths.tail, closingChecks);
  const endings = first.options.flatMap((optional) =>
    last.options.map((tail) => ({ optional, tail })),
  );
  const closes = (number: string, { optional, tail } = endings[0]): boolean =>
    checkHolds(number.slice(0, NUMBER_LENGTH) + optional + birth.text + expiry.text + tail) &&
    (closingChecks < 2 || checkHolds(tail.slice(0, -1)));

  const runOn = format === 'TD1' ? 'optional' : 'tail';
  const isCard = format === 'TD1' || format === 'TD2';
  const overflow = isCard ? overflowLength(sightings.number.seen, endings[0][runOn]) : 0;
  const seen = sightings.number.seen.map(
    (one, frame) => one + sightings[runOn].seen[frame].slice(0, overflow),
  );
  const number = readNumber(
    { ...sightings.number, seen },
    overflow,
    printed,
    closingChecks > 0 ? closes : undefined,
  );

  const ending = closingChecks > 0 ? endings.find((one) => closes(number.text, one)) : endings[0];
  const isExplained = [number, birth, expiry].some(({ verdict }) => verdict === 'failed');
  const compositeFails = !ending && !isExplained && first.isLegible && last.isLegible;
  const judged = (part: Part): Part => (compositeFails ? { ...part, verdict: 'failed' } : part);
  return {
    number: judged(number),
    birth: judged(birth),
    expiry: judged(expiry),
    ...(ending ?? endings[0]),
  };
}
