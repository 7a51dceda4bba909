import { foldText } from '@/lib/text';

/**
 * What a spreadsheet would run. Export puts an apostrophe before it. Apostrophes that are there
 * already match too, so that import can always take exactly one away.
 */
export const FORMULA_START = /^['\s]*[=+\-@＝＋－＠]/;

// ="007" and '007 are how people keep a spreadsheet from dropping zeros.
const KEPT_AS_TEXT = /^="([^"]*)"$|^'(\d+)$/;
const BREAKS_AND_CONTROLS = /[\u0000-\u001f\u007f]+/g;
// Soft hyphens, zero-width spaces and direction marks, which come along when text is pasted.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/** The text that a person meant by a cell. */
export function cellText(cell: string): string {
  if (cell === '') return cell;
  const text = cell
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(BREAKS_AND_CONTROLS, ' ')
    .trim();
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  return text.replace(KEPT_AS_TEXT, '$1$2');
}

/** "dateofbirth" for "Date of Birth (optional)", and "passportnumber" for "Passport #". */
export function spellingOf(text: string): string {
  return foldText(text.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\([^()]*\)|\b[dmy]{1,4}([./-][dmy]{1,4}){2}\b/g, '')
    .trim()
    .replace(/([a-z.])([ _-](no|nr|num)\.?| ?#)$/, '$1number')
    .replace(/[^a-z\d]/g, '');
}
