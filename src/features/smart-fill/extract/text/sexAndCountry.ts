import { findCountryCode, isCountryCode } from '@/lib/countries';

import { type Finding, found, guessed } from '../reading';
import { phraseFinder } from './phrases';
import { findNationalities } from '../vocabulary/places';

const findSexes = phraseFinder(() => [
  {
    F: 'f, k, v, w, female, féminin, femme, weiblich, femenino, mujer',
    M: 'm, h, male, masculin, homme, männlich, masculino, hombre, varón',
    X: 'x, divers',
  },
]);

export function readSex(text: string): Finding | undefined {
  // Of two words, as in "MOT/F", the last is the international one. OCR may make an I of the slash.
  const [word] = text.replace(/^\S{1,4}?(?: ?\/ ?|I)(?=[FMX]\b)/, '').split(/[ /]/);
  const sex = findSexes(word)[0]?.key;
  // OCR takes the Cyrillic letter for a woman to be an X.
  return found(sex, sex === 'X');
}

export function readCountry(text: string): Finding | undefined {
  const code = text.match(/\b[A-Z]{3}\b/g)?.find(isCountryCode);
  return found(findNationalities(text)[0]?.key ?? code) ?? guessed(findCountryCode(text));
}
