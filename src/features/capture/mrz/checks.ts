import type { DocumentField } from '@/features/documents/headless';
import { checkHolds } from '@/lib/checkDigit';
import {
  LAYOUTS,
  type MrzFormat,
  numberPositions,
  type Part,
  positionsOf,
  textAt,
} from '@/lib/mrzFormats';

/** Some characters of a zone, of which the last is the check digit of the others. */
export interface Check {
  /** Null for the composite check and the personal number's. */
  field: DocumentField | null;
  positions: number[];
  holds: boolean;
}

const IN_COMPOSITE: Part[] = ['number', 'birth', 'expiry', 'optional', 'personalNumber'];

function compositePositions(format: MrzFormat): number[] {
  const { parts } = LAYOUTS[format];
  if (!parts.includes('composite')) return [];
  return positionsOf(format, ...(format === 'French card' ? parts : IN_COMPOSITE), 'composite');
}

/** Every check that the format has. `zone` is its lines, joined. */
export function checksOf(format: MrzFormat, zone: string): Check[] {
  const check = (field: Check['field'], positions: number[]): Check => {
    const text = textAt(zone, positions);
    // Issuers differ on whether a long number's check digit counts the filler inside it.
    const otherWay = field === 'number' ? text.replace(/^(.{9})<(?=.)/, '$1') : text;
    return { field, positions, holds: checkHolds(text) || checkHolds(otherWay) };
  };
  return [
    check('number', numberPositions(format, zone)),
    check('birthDate', positionsOf(format, 'birth')),
    check('expiryDate', positionsOf(format, 'expiry')),
    check(null, positionsOf(format, 'personalNumber')),
    check(null, compositePositions(format)),
  ].filter(({ positions }) => positions.length > 0);
}

/** A failed check that points to no one field fails all the checked fields. */
export function failedFieldsOf(checks: Check[]): DocumentField[] {
  const fieldsOf = (some: Check[]): DocumentField[] => some.flatMap(({ field }) => field ?? []);
  const failed = checks.filter(({ holds }) => !holds);
  if (failed.length === 0) return [];
  return fieldsOf(failed.some(({ field }) => field) ? failed : checks);
}
