import type { IsoDate } from '@/shared/dates';

import { cutIntoParts } from './cutIntoParts';
import type { FoundLines } from './findLines';
import { FORMATS, type IcaoFormat, PATTERNS, THREE_LINES } from './layouts';
import type { PrintedZone } from './printedZone';
import { readCheckedParts } from './readCheckedParts';
import { documentType, readCountry, readDocumentCode, readSex } from './readCodes';
import { readName } from './readName';
import type { Zone } from './types';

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

/** Reads each part of an ICAO zone from what the frames show of it. */
export function readZone(found: FoundLines, printed: PrintedZone, today: IsoDate): Zone {
  const sightings = cutIntoParts(found);
  const width = widthOf(found);
  const code = readDocumentCode(sightings.code, width);
  const format = formatOf(code.text, width);
  const nameLength = FORMATS[format].lengths.name;
  const { issuer, nationality } = sightings;
  const expectsCitizen = !issuer.isClean && CITIZENS_DOCUMENTS.includes(documentType(code.text));

  const { optional, tail, ...checked } = readCheckedParts(sightings, format, printed, today);
  const state = readCountry(issuer, printed, expectsCitizen ? nationality.seen : []);
  const parts = {
    // The issuer anchors its line, so without it the code may have been cut from the wrong place.
    code: state.verdict === 'sure' ? code : { ...code, verdict: state.verdict },
    issuer: state,
    nationality: readCountry(nationality, printed, expectsCitizen ? issuer.seen : []),
    sex: readSex(sightings.sex),
    ...checked,
    ...readName(sightings.name, nameLength, printed),
  };

  const name = `${parts.surname.text}<<${parts.givenNames.text}`;
  const rests = { optional, tail, name: name.padEnd(nameLength, '<').slice(0, nameLength) };
  const lines = found.layout.map(
    ({ fixed, rest }) =>
      fixed.map((part) => parts[part].text.slice(0, PATTERNS[part].length)).join('') + rests[rest],
  );
  return {
    format,
    lines,
    frameCount: Math.min(...found.texts.map(({ length }) => length)),
    ...parts,
  };
}
