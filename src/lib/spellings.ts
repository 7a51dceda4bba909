import { foldText } from './text';

// Each letter as people type it without its mark, then as a machine-readable zone spells it.
const LETTERS: Record<string, [string, string]> = {
  ä: ['a', 'ae'],
  å: ['a', 'aa'],
  æ: ['ae', 'ae'],
  ð: ['d', 'd'],
  đ: ['d', 'd'],
  ħ: ['h', 'h'],
  ı: ['i', 'i'],
  ĳ: ['ij', 'ij'],
  ł: ['l', 'l'],
  ö: ['o', 'oe'],
  ø: ['o', 'oe'],
  œ: ['oe', 'oe'],
  ß: ['ss', 'ss'],
  þ: ['th', 'th'],
  ü: ['u', 'ue'],
};
const ANY_OF_THE_LETTERS = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

/** The plain ways to write a text: "Müller" gives "muller" and "mueller". */
export function spellings(text: string): string[] {
  const bare = text.toLowerCase().replace(/['’.-]/g, '');
  if (/^[ -~]*$/.test(bare)) return [bare];

  return [0, 1].map((way) =>
    foldText(bare.normalize('NFC').replace(ANY_OF_THE_LETTERS, (letter) => LETTERS[letter][way])),
  );
}
