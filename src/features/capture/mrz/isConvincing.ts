import { checkHolds } from '@/lib/checkDigit';

import type { Candidate } from './lineCandidates';
import { COUNTRY_CODES } from './readCodes';
import type { Part, Zone } from './types';
import { isSure } from './verdicts';

const MIN_SIGNS = 5;

/** Any long run of digits fits a dates line somehow, and one check in ten holds by chance. */
export function isConvincing(zone: Zone, lines: Candidate[]): boolean {
  const isLegible = (part: Part): boolean =>
    isSure(part) || lines.some(({ text }) => text.includes(part.text));
  const holds = ({ text }: Part): boolean => /[^0<]/.test(text) && checkHolds(text);

  const dates = [zone.birth, zone.expiry].filter((date) => holds(date) && !date.text.includes('<'));
  const checks = holds(zone.number) ? [zone.number, ...dates] : dates;
  const countries = [zone.nationality, zone.issuer].filter(
    (part) => COUNTRY_CODES.has(part.text) && isLegible(part),
  );
  const signs = [
    ...checks,
    ...checks.filter(isLegible),
    ...countries,
    ...[zone.sex, zone.surname, zone.givenNames].filter(isSure),
  ];
  const hasDate = dates.length > 1 || dates.some(isLegible);
  const hasAnchor =
    dates.some(isLegible) || [zone.surname, zone.givenNames, zone.issuer].some(isSure);
  return hasDate && hasAnchor && countries.length > 0 && signs.length >= MIN_SIGNS;
}
