import { spellings } from '../spellings';

export interface Named {
  givenNames: string;
  surname: string;
}

/** A name in a spelling that all its documents share. Either part may be blank. */
export interface PlainName {
  givenWords: string[];
  /** Without spaces, as one document prints MIN JUN and the next MINJUN. */
  given: string;
  surnameWords: string[];
  surname: string;
  mayBeCutOff: boolean;
}

// The name fields of machine-readable zones. Only a name that fills one can have been cut off.
const NAME_FIELD_LENGTHS = [30, 31, 39];

/** Jürgen, JUERGEN and Jurgen all give "jurgen". Michael and Rafael are not Michal and Rafal. */
export function plainWords(name: string): string[] {
  const [plain] = spellings(name.replace(/[-,]/g, ' '));
  return plain.replace(/aa|ae(?!l\b)|oe|ue/g, (pair) => pair[0]).match(/\S+/g) ?? [];
}

export function plainName({ givenNames, surname }: Named): PlainName {
  const givenWords = plainWords(givenNames);
  const surnameWords = plainWords(surname);
  return {
    givenWords,
    given: givenWords.join(''),
    surnameWords,
    surname: surnameWords.join(''),
    mayBeCutOff:
      givenNames === givenNames.toUpperCase() &&
      NAME_FIELD_LENGTHS.includes(`${surname}<<${givenNames}`.length),
  };
}

function oneStartsTheOther(one: string, other: string): boolean {
  return one.startsWith(other) || other.startsWith(one);
}

/** One of several surnames may be left out, but Martin is not Martinez. */
export function surnamesAgree(one: PlainName, other: PlainName): boolean {
  const [shorter, longer] =
    one.surname.length <= other.surname.length ? [one, other] : [other, one];
  return (
    shorter.surname === longer.surname ||
    shorter.surnameWords.every((word) => longer.surnameWords.includes(word))
  );
}

/** Middle names may be left out or shortened, but Maria Clara is not Maria Luisa. */
export function givenNamesAgree(one: PlainName, other: PlainName): boolean {
  const [shorter, longer] = one.given.length <= other.given.length ? [one, other] : [other, one];
  if (shorter.given === '') {
    const { surname } = shorter;
    return surname !== '' && [longer.surname, longer.given + longer.surname].includes(surname);
  }
  if (shorter.given === longer.given) return true;
  if (shorter.mayBeCutOff && longer.given.startsWith(shorter.given)) return true;
  if (shorter.givenWords[0] !== longer.givenWords[0]) return false;

  const middleNames = longer.givenWords.slice(1);
  return shorter.givenWords
    .slice(1)
    .every((word) => middleNames.some((middleName) => oneStartsTheOther(word, middleName)));
}
