import { strings } from '../strings';

const SPREADSHEET_ERROR = /^#(#+|N\/A|NAME\?|(REF|VALUE|NUM|NULL|ERROR|DIV\/0)!)$/;

// What the decoder puts for bytes that were not UTF-8.
const REPLACEMENT_CHARACTER = '\ufffd';

// UTF-8 that was once opened as Windows text: "MÃ¼ller", "Oâ€™Brien", "Nguyá»…n".
const DECODED_TWICE = /[ÂÃÄÅÈÐÑ][\u0080-\u009f¡-¿€‚ƒ„…†‡ˆ‰‹Œ‘’“”•–—˜™š›œžŸ]|â€|á[º»]/;

/** What a spreadsheet or a wrong encoding did to a cell, or null if it looks whole. */
export function damageTo(text: string): string | null {
  if (SPREADSHEET_ERROR.test(text)) return strings.cell.spreadsheetError;
  if (text.includes(REPLACEMENT_CHARACTER) || DECODED_TWICE.test(text)) return strings.cell.garbled;
  // A spreadsheet saves Petrović as "Petrovi?" in an encoding that lacks the letter.
  return text.includes('?') ? strings.cell.questionMark : null;
}
