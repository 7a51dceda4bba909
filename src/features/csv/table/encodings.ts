import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const UNICODE = ['utf-8', 'utf-16le', 'utf-16be'] as const;

/** What a spreadsheet's plain "CSV" is saved in, around the world. */
export const REGIONAL_ENCODINGS = {
  'windows-1252': 'Western',
  macintosh: 'Western, from a Mac',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1258': 'Vietnamese',
  'windows-1256': 'Arabic',
  'windows-1255': 'Hebrew',
};

export type RegionalEncoding = keyof typeof REGIONAL_ENCODINGS;
export type Encoding = (typeof UNICODE)[number] | RegionalEncoding;

const ENCODINGS = [...UNICODE, ...Object.keys(REGIONAL_ENCODINGS)] as Encoding[];
const BLOCK_BYTES = 4096;
// What chardet gives flawless UTF-8 with few accents. Below it, Western can pass for Baltic.
const SURE_ENOUGH = 80;
const LONGEST_NAME = 30;
const NAMES_SHOWN = 6;

export function isRegional(encoding: Encoding): encoding is RegionalEncoding {
  return encoding in REGIONAL_ENCODINGS;
}

/** The part around the first accent. A whole long file would take chardet seconds. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const firstAccent = bytes.findIndex((byte) => byte > 0x7f);
  const start = Math.max(0, Math.floor(firstAccent / BLOCK_BYTES)) * BLOCK_BYTES;
  return bytes.subarray(start, start + 2 * BLOCK_BYTES);
}

/** Unicode goes first, as English notes can lift Western above it. */
export function detectEncoding(bytes: Uint8Array): Encoding {
  const likely = analyse(sampleOf(bytes))
    .filter(({ confidence }) => confidence >= SURE_ENOUGH)
    .map(({ name }) => normalizeEncoding(name));
  return ENCODINGS.find((encoding) => likely.includes(encoding)) ?? 'windows-1252';
}

/** The first few names with an accent, as they read in an encoding. */
export function accentedNames(bytes: Uint8Array, encoding: Encoding): string[] {
  const names = legacyHookDecode(sampleOf(bytes), encoding)
    .split(/[,;|"\t\r\n]/)
    .map((cell) => cell.trim())
    .filter((cell) => cell.length <= LONGEST_NAME && /[^ -~]/.test(cell));
  return [...new Set(names)].slice(0, NAMES_SHOWN);
}
