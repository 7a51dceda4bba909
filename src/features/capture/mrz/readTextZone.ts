import type { IsoDate } from '@/lib/dates';

import { cutIntoParts } from './cutIntoParts';
import type { FoundLines } from './findLines';
import { FORMATS, type IcaoFormat, PATTERNS, THREE_LINES } from './layouts';
import type { PrintedZone } from './printedZone';
import { type CheckedParts, readCheckedParts } from './readCheckedParts';
import { documentType, readCountry, readDocumentCode, readSex } from './readCodes';
import { readName } from './readName';
import type { Zone, ZoneParts } from './types';
import { isSure, unsureIf } from './verdicts';

const CITIZENS_DOCUMENTS = ['passport', 'id_card'];

function widthOf({ layout, texts }: FoundLines): number {
  if (layout === THREE_LINES) return 30;
  const lines = texts.flat();
  return lines.filter((line) => line.length > 40).length >= lines.length / 2 ? 44 : 36;
}

function formatOf(code: string, width: number): IcaoFormat {
  if (width === 30) return 'TD1';
  if (code.startsWith('V')) return width === 44 ? 'MRV-A' : 'MRV-B';
  return code.startsWith('P') || width === 44 ? 'TD3' : 'TD2';
}

/** The lines of the zone as it was understood. */
function writeLines(format: IcaoFormat, parts: ZoneParts, checked: CheckedParts): string[] {
  const { lines, lengths } = FORMATS[format];
  const name = `${parts.surname.text}<<${parts.givenNames.text}`;
  const rests = {
    optional: checked.optional,
    tail: checked.tail,
    name: name.padEnd(lengths.name, '<').slice(0, lengths.name),
  };
  return lines.map(
    ({ fixed, rest }) =>
      fixed.map((part) => parts[part].text.slice(0, PATTERNS[part].length)).join('') + rests[rest],
  );
}

/** A part without a check digit may have been cut from the wrong place if its neighbour is unsure. */
function withNeighboursDoubts(parts: ZoneParts, printed: PrintedZone): ZoneParts {
  const isIssuerPrinted = printed.words.has(parts.issuer.text);
  const issuer = unsureIf(!isSure(parts.code) && !isIssuerPrinted, parts.issuer);
  return {
    ...parts,
    issuer,
    code: unsureIf(!isSure(issuer), parts.code),
    surname: unsureIf(!isSure(issuer), parts.surname),
    sex: unsureIf(!isSure(parts.birth) && !isSure(parts.expiry), parts.sex),
  };
}

/** Reads each part of an ICAO zone from what the frames show of it. */
export function readZone(found: FoundLines, printed: PrintedZone, today: IsoDate): Zone {
  const sightings = cutIntoParts(found);
  const { issuer, nationality } = sightings;
  const { isClean } = sightings.code;
  const width = widthOf(found);
  const code = readDocumentCode(sightings.code, width);
  const format = formatOf(code.text, width);
  const expectsCitizen = !isClean && CITIZENS_DOCUMENTS.includes(documentType(code.text));

  const checked = readCheckedParts(sightings, format, printed, today);
  const { surname, givenNames } = readName(sightings.name, FORMATS[format].lengths.name, printed);
  const parts: ZoneParts = {
    code,
    issuer: readCountry(issuer, printed, expectsCitizen ? nationality.seen : []),
    surname,
    givenNames,
    number: checked.number,
    nationality: readCountry(nationality, printed, expectsCitizen ? issuer.seen : []),
    birth: checked.birth,
    sex: readSex(sightings.sex),
    expiry: checked.expiry,
  };
  return {
    format,
    lines: writeLines(format, parts, checked),
    frameCount: Math.min(...found.texts.map(({ length }) => length)),
    ...(isClean ? parts : withNeighboursDoubts(parts, printed)),
  };
}
