import type { DocumentType } from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';
import { COUNTRIES } from '@/lib/countries';
import { foldText } from '@/lib/text';

import type { HeldDocument } from '../types';

const TYPE_WORDS: Record<DocumentType, string> = {
  passport: 'passport passports',
  visa: 'visa visas',
  id_card: 'id ids national identity identification card cards',
  driver_licence: 'driver drivers driving licence licences license licenses',
  residence_permit: 'residence residency resident permit permits card cards',
  other: 'other',
};

const RELATION_WORDS: Record<Profile['relation'], string> = {
  self: 'me myself mine',
  partner: 'partner spouse wife husband',
  child: 'child children kid kids son daughter',
  other: '',
};

/** "Zoë’s I.D. card?" gives zoe, id and card. */
export function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/['’]s\b|['’.]/g, '')
    .split(/[\s,?!()"“”/_-]+/)
    .filter(Boolean);
}

export function personWords({ document, profile }: HeldDocument): string[] {
  const { givenNames, surname } = document;
  return [profile.name, RELATION_WORDS[profile.relation], givenNames, surname].flatMap(wordsOf);
}

export function typeWords({ document }: HeldDocument): string[] {
  return wordsOf(TYPE_WORDS[document.type]);
}

/** Without the country's codes, which read as other words: ID is Indonesia, and BEN is Benin. */
export function countryWords({ document }: HeldDocument): string[] {
  const country = COUNTRIES.find(({ code }) => code === document.issuingCountry);
  if (!country) return [];

  const [, ...otherNames] = country.otherNames;
  const area = document.isSchengen ? 'Schengen' : '';
  return [country.name, ...otherNames, ...country.adjectives, area].flatMap(wordsOf);
}
