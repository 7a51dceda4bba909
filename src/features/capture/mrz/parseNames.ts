export type NameField = 'surname' | 'givenNames';

export interface Names extends Record<NameField, string> {
  /** They reach the end of their line, so the issuer may have cut them short. */
  cut: NameField[];
  /** Something other than single fillers parts their words, or stands in their padding. */
  malformed: NameField[];
}

const BOTH: NameField[] = ['surname', 'givenNames'];
const WELL_FORMED = /^(?=<*[A-Z])([A-Z]+(<[A-Z]+)*)?(<(<[A-Z]+)+)?<*$/;
const WELL_FORMED_FRENCH = /^[A-Z]+(<<?[A-Z]+)*<*$/;

function wordsBeforePadding(text: string): string {
  return text.split('<<<')[0].replace(/<+/g, ' ').trim();
}

/** A double filler parts the surname from the given names. */
export function parseNames(text: string): Names {
  const [surname] = text.split('<<');
  const atTheEnd: NameField[] = surname === text ? BOTH : ['givenNames'];
  return {
    surname: wordsBeforePadding(surname),
    givenNames: wordsBeforePadding(text.slice(surname.length + 2)),
    cut: text.endsWith('<') ? [] : atTheEnd,
    malformed: WELL_FORMED.test(text) ? [] : BOTH,
  };
}

/** The old French card gives each name a place of its own. */
export function parseFrenchNames(texts: Record<NameField, string>): Names {
  return {
    surname: wordsBeforePadding(texts.surname),
    givenNames: wordsBeforePadding(texts.givenNames),
    cut: BOTH.filter((field) => !texts[field].endsWith('<')),
    malformed: BOTH.filter((field) => !WELL_FORMED_FRENCH.test(texts[field])),
  };
}
