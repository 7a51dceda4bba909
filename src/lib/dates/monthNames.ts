// English, French, German, Spanish, Italian, Portuguese and Dutch, without accents.
const MONTH_NAMES = [
  'january janvier januar enero gennaio janeiro januari',
  'february fevrier februar febrero febbraio fevereiro februari',
  'march mars marz marzo marco maart mrz mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juin juni junio giugno junho',
  'july juillet juli julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october octobre oktober octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december decembre dezember diciembre dicembre dezembro',
].map((names) => names.split(' '));

const SHORTEST_ABBREVIATION = 3;

/** The one month, from 1, that all the words name or begin. Passports print two: "APR/AVR". */
export function monthNamed(words: string[]): number | null {
  if (words.some((word) => word.length < SHORTEST_ABBREVIATION)) return null;
  const months = MONTH_NAMES.filter((names) =>
    words.every((word) => names.some((name) => name.startsWith(word))),
  );
  return months.length === 1 ? MONTH_NAMES.indexOf(months[0]) + 1 : null;
}
