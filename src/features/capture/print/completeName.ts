import { spellings } from '@/lib/spellings';

/** A zone spells Ü as UE, and OCR may read it as U. */
function withoutUmlauts(word: string): string {
  return word.replace(/([aou])e|(a)a/g, '$1$2');
}

/** The zone's words, with the last one finished and those after it added. Null if they differ. */
function continued(cutWords: string[], printedWords: string[]): string[] | null {
  const words = printedWords.map((printed, index) => {
    const ways = spellings(printed).reverse();
    const cut = cutWords.at(index);
    if (cut === undefined) return ways[0];
    if (index === cutWords.length - 1) return ways.find((way) => way.startsWith(cut)) ?? '';
    return withoutUmlauts(ways[0]) === withoutUmlauts(cut) ? cut : '';
  });
  return words.every((word) => /^[a-z]+$/.test(word)) ? words : null;
}

/**
 * A name that the zone cut short, in full and as a zone would spell it. Null unless exactly one
 * printed name starts with all that the zone gives.
 */
export function completeName(cutName: string, lines: string[]): string | null {
  if (cutName === '') return null;
  const cutWords = cutName.toLowerCase().split(' ');
  const printed = lines.flatMap((text, line) =>
    (text.match(/[^\s,-]+/g) ?? []).map((word) => ({ word, line })),
  );

  const names = new Set<string>();
  for (let start = 0; start + cutWords.length <= printed.length; start += 1) {
    // A long name may wrap. It is taken to end with the line in which the zone's last word stands.
    const lastLine = printed[start + cutWords.length - 1].line;
    const rest = printed.slice(start).filter(({ line }) => line <= lastLine);
    const words = continued(
      cutWords,
      rest.map(({ word }) => word),
    );
    if (words) names.add(words.join(' ').toUpperCase());
  }
  return names.size === 1 ? [...names][0] : null;
}
