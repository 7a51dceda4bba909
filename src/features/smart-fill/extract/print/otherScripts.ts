import type { TextLine } from '@/lib/services/textRecognizer';

import { withDoubts } from '../reading';
import type { Reading } from '../types';
import { findLabels } from './findLabels';
import type { Value } from './pieces';

const COUNTRIES = 'BGR BIH BLR CYP GRC KAZ MKD RUS SRB UKR'.split(' ');
// No Greek or Cyrillic capital looks like one of these.
const ONLY_LATIN = /[DFGLSV]/g;

/** Some cards print names in Greek or Cyrillic too, which the engines read as Latin lookalikes. */
export function hasTwoScripts({ fields }: Reading): boolean {
  return fields.type !== 'visa' && COUNTRIES.includes(fields.issuingCountry ?? '');
}

/** Blanks the first half of "ИВАНОВА/IVANOVA". */
export function withoutOtherScript(line: TextLine): TextLine {
  const text = line.text.replace(/\p{L}[\p{L} ]{2,}\/(?= ?[\p{Lu} -]{3,}$)/u, (first) =>
    ' '.repeat(first.length),
  );
  return text === line.text || findLabels(line.text).length > 0 ? line : { ...line, text };
}

/** The Latin one of a name's lines. Where nothing tells them apart, it is most often the last. */
export function latinLine(lines: Value[]): Value {
  const likeness = ({ text, doubted }: Value): number =>
    (text.toUpperCase().match(ONLY_LATIN)?.length ?? 0) - doubted.length;
  return lines.slice(0, 2).reduce((best, line) => (likeness(line) >= likeness(best) ? line : best));
}

export function doubtLookalikes(reading: Reading): Reading {
  const names = (['surname', 'givenNames'] as const).filter(
    (name) => !reading.fields[name]?.toUpperCase().match(ONLY_LATIN),
  );
  return withDoubts(reading, names);
}
