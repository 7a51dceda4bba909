import type { DocumentType } from '@/features/documents/headless';

import { spellingOf } from '../table/cellText';

const NO_VISA = /visa(free|exempt|notrequired)|novisa/;
// Two documents at once, or one that no longer counts.
const UNCLEAR = /passport.*visa|visa.*passport|cancel|revoked|refused/;

const TYPE_SPELLINGS: [DocumentType, RegExp][] = [
  ['other', /^other(document)?$|insurance|certificate$|healthcard$|vaccin/],
  ['other', /^([eg]hic|globalentry|nexus|sentri|tsaprecheck|oci)(card)?$/],
  ['id_card', /^(national|state|real)?(id|identity)$|(^id|nationalid|identity|passport)card$/],
  ['driver_licence', /(drivers?|driving)licen[cs]e$|^(dl|licen[cs]e)$/],
  ['residence_permit', /residen(ce|cy|t)(permit|card)$|^permanentresiden(ce|cy|t)$/],
  ['residence_permit', /^((us)?greencard|(eu)?bluecard|prcard|(uk)?brp|(work|study)permit)$/],
  ['visa', /visas?$|^(schengen)?visa(type)?[a-z]\d?$|^((us)?esta|(uk|nz|k)?eta|etias|evisitor)$/],
  ['passport', /passport(s|book)?$|^pp?$/],
];

export function saysVisaFree(text: string): boolean {
  return NO_VISA.test(spellingOf(text));
}

export function findDocumentType(text: string): DocumentType | undefined {
  const spelling = spellingOf(text);
  if (NO_VISA.test(spelling) || UNCLEAR.test(spelling)) return undefined;
  return TYPE_SPELLINGS.find(([, pattern]) => pattern.test(spelling))?.[0];
}

/** What a type says beyond "visa": "Student" for "Student visa", and "ESTA" for "ESTA". */
export function categoryIn(typeText: string): string {
  return typeText
    .replace(/[()_]/g, ' ')
    .split(' ')
    .filter((word) => !/^(visas?|schengen|)$/i.test(word))
    .join(' ');
}
