import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { reasons } from '../reasons';

/** What a file's encoding may have done to its names. */
export interface EncodingRisks {
  isMisread: boolean;
  mayLackLetters: boolean;
}

const SPREADSHEET_ERROR = /^#(#+|N\/A|NAME\?|(REF|VALUE|NUM|NULL|ERROR|DIV\/0)!)$/;

/** Matches UTF-8 that was once opened in another encoding: "MÃ¼ller", "M√ºller", "Oâ€™Brien". */
function utf8OpenedAs(encoding: string): RegExp {
  function anyOf(first: number, last: number = first): string {
    const bytes = Uint8Array.from({ length: last - first + 1 }, (_, index) => first + index);
    return `[${legacyHookDecode(bytes, encoding)}]`;
  }
  const nextByte = anyOf(0x80, 0xbf);
  const latin = `(${anyOf(0xc2, 0xc6)}|${anyOf(0xc8)})${nextByte}`;
  const vietnamese = `${anyOf(0xe1)}${anyOf(0xba, 0xbb)}`;
  const punctuation = `${anyOf(0xe2)}${anyOf(0x80)}`;
  // One alone also turns up in sound text, such as "Tomáš’s".
  const otherScripts = `((${anyOf(0xce, 0xd9)}|${anyOf(0xe0, 0xed)}${nextByte})${nextByte}){2}`;
  return new RegExp([latin, vietnamese, punctuation, otherScripts].join('|'));
}

// The first is what a decoder puts for bytes that it cannot read.
const GARBLED = [/\ufffd/, utf8OpenedAs('windows-1252'), utf8OpenedAs('macintosh')];

// Another region's letters, read as Western: "Wa³êsa", "MŸller", "JosŽ", "Èâàíîâ".
const MISREAD_NAME =
  /[\u0080-\u009f¡-©¬-³µ¶¸¹¼-¿×÷€‚ƒ…†‡ˆ‰‹›•˜™]|([Ÿ–—]|[A-Z][ŠŒŽ])[a-z]|[a-z][ŠŒŽŸ]|[À-ÿ]{4}/;

/** What a spreadsheet or a wrong encoding did to a cell, or null if it looks whole. */
export function damageTo(text: string): string | null {
  if (SPREADSHEET_ERROR.test(text)) return reasons.cell.spreadsheetError;
  return GARBLED.some((pattern) => pattern.test(text)) ? reasons.cell.garbled : null;
}

/** A note may hold any sign, but a name gives more away. */
export function isMisreadName(text: string): boolean {
  return MISREAD_NAME.test(text);
}

export function damageToName(text: string, risks: EncodingRisks): string | null {
  // Beside "MŸller", "Jšrg" is wrong too, though it could pass for a name.
  if (risks.isMisread && /[^ -~]/.test(text)) return reasons.cell.garbled;
  // A spreadsheet saves Petrović as "Petrovi?" in an encoding that lacks the letter.
  return risks.mayLackLetters && text.includes('?') ? reasons.cell.questionMark : null;
}
