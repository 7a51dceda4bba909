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
  surname: string;
  mayBeCutOff: boolean;
}

// The shortest name field of a machine-readable zone, less the two fillers after the surname.
const SHORTEST_FULL_LINE = 28;

/** Jürgen, JUERGEN and Jurgen all give "jurgen". */
export function plainWords(name: string): string[] {
  const [plain] = spellings(name.replace(/[-,]/g, ' '));
  return plain.replace(/aa|ae|oe|ue/g, (pair) => pair[0]).match(/\S+/g) ?? [];
}

export function plainName({ givenNames, surname }: Named): PlainName {
  const givenWords = plainWords(givenNames);
  return {
    givenWords,
    given: givenWords.join(''),
    surname: plainWords(surname).join(''),
    mayBeCutOff: givenNames.length + surname.length >= SHORTEST_FULL_LINE,
  };
}

function oneStartsTheOther(one: string, other: string): boolean {
  return one.startsWith(other) || other.startsWith(one);
}

/** A second surname may be left out. */
export function surnamesAgree(one: PlainName, other: PlainName): boolean {
  return oneStartsTheOther(one.surname, other.surname);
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
