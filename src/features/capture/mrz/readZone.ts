import type { DocumentField } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';
import { LAYOUTS, numberPositions, type Part } from '@/lib/mrzFormats';

import { decideText } from './decideText';
import { marksOf, type MrzReading, parseMrz } from './parseMrz';
import type { Zone } from './pixels/fitLayout';
import type { Point } from './pixels/geometry';

export interface ImageReading {
  reading: MrzReading;
  /** Every field was plain to see, so a better image would change nothing. */
  isClear: boolean;
  /** The zone's corners, clockwise from the first character's. */
  outline: Point[];
  /** Degrees clockwise that turn the image upright: 0, 90, 180 or 270. */
  rotation: number;
}

const FIELDS_IN: Partial<Record<Part, DocumentField[]>> = {
  code: ['type'],
  issuer: ['issuingCountry'],
  nationality: ['nationality'],
  birth: ['birthDate'],
  sex: ['sex'],
  expiry: ['expiryDate'],
};
const VISA_FIELDS_IN: Partial<Record<Part, DocumentField[]>> = {
  code: ['visaCategory', 'visaKind'],
  optional: ['entries', 'daysAllowed', 'validFrom'],
};

/** The fields that an unreadable character at this position could be a part of. */
function fieldsAt(position: number, text: string, { format, fields }: MrzReading): DocumentField[] {
  const { parts } = LAYOUTS[format];
  const part = parts[position];
  if (part === 'name' || part === 'givenNames') {
    const before = text.slice(parts.indexOf(part), position);
    if (before.includes('<<<')) return [];
    if (format === 'French card') return [part === 'name' ? 'surname' : part];
    return before.includes('<<') ? ['givenNames'] : ['surname', 'givenNames'];
  }
  if (numberPositions(format, text).includes(position)) return ['number'];
  const visaFields = fields.isSchengen ? VISA_FIELDS_IN[part] : [];
  return [...(FIELDS_IN[part] ?? []), ...(visaFields ?? [])];
}

function differences({ fields }: MrzReading, other: MrzReading | null): DocumentField[] {
  const names = Object.keys(fields) as DocumentField[];
  return other ? names.filter((name) => other.fields[name] !== fields[name]) : [];
}

function rotationOf([start, end]: Point[]): number {
  const quarterTurns = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
  return ((4 - quarterTurns) % 4) * 90;
}

/** The fields of a zone that was seen, with a mark on each that the image leaves in doubt. */
export function readZone(zone: Zone, today: IsoDate): ImageReading | null {
  const line = new RegExp(`.{${LAYOUTS[zone.format].columns}}`, 'g');
  const parse = (text: string): MrzReading | null => parseMrz(text.match(line) ?? [], today);
  const { text, rivals, unreadable } = decideText(zone);
  const reading = parse(text);
  if (!reading) return null;

  const doubted = [
    ...rivals.flatMap((rival) => differences(reading, parse(rival))),
    ...unreadable.flatMap((position) => fieldsAt(position, text, reading)),
  ];
  const marks = marksOf(reading.failedFields, [...reading.unsureFields, ...doubted]);
  const mayFailByMisreading = reading.failedFields.length > 0 && rivals.length + unreadable.length > 0;
  return {
    reading: { ...reading, ...marks },
    isClear: doubted.length === 0 && !mayFailByMisreading,
    outline: zone.outline,
    rotation: rotationOf(zone.outline),
  };
}
