import type { DocumentField } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';
import { LAYOUTS } from '@/lib/mrzFormats';

import { choicesAt } from './choices';
import { decideText } from './decideText';
import { hiddenFields } from './hiddenFields';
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

// Below the first a character is a guess, and below the second not even that.
const READABLE = 0.6;
const GUESSABLE = 0.05;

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
  const { format, cells } = zone;
  const linesOf = (text: string): string[] =>
    text.match(new RegExp(`.{${LAYOUTS[format].columns}}`, 'g')) ?? [];
  const seen = cells.map((_, position) => choicesAt(zone, position));
  const { text, rivals } = decideText(
    format,
    seen.map(({ choices }) => choices),
  );
  const reading = parseMrz(linesOf(text), today);
  if (!reading?.fields.birthDate && !reading?.fields.expiryDate) return null;

  const hidden = [...seen.keys()].filter((position) => seen[position].readability < READABLE);
  const doubted = [
    ...rivals.flatMap((rival) => differences(reading, parseMrz(linesOf(rival), today))),
    ...hiddenFields(reading, hidden),
  ];
  const asSeen = seen.map(({ readability }, position) =>
    readability < GUESSABLE ? '?' : text[position],
  );
  const mayFailByMisreading = reading.failedFields.length > 0 && rivals.length + hidden.length > 0;
  return {
    reading: {
      ...reading,
      ...marksOf(reading.failedFields, [...reading.unsureFields, ...doubted]),
      mrzRaw: linesOf(asSeen.join('')).join('\n'),
    },
    isClear: doubted.length === 0 && !mayFailByMisreading,
    outline: zone.outline,
    rotation: rotationOf(zone.outline),
  };
}
