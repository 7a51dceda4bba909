export const ZONE_WIDTHS = [30, 36, 44];
export const ZONE_CHARACTERS = /^[A-Z0-9<]+$/;

const SHORTEST_DATES_RUN = 11;

/** Signs that an OCR makes of the zone's characters. Lower case keeps them open to doubt. */
const SIGNS: Record<string, string> = {
  '‹': '<',
  '≤': '<',
  '£': 'e',
  '€': 'e',
  '¢': 'c',
  '¥': 'y',
  '§': '$',
  Ø: 'o',
};

/** The paper's edge and pattern come out as short words without a capital, digit or filler. */
function isSpeck(word: string): boolean {
  return word.length <= 4 && !/[A-Z0-9<«]/.test(word);
}

function withoutMargins(line: string): string {
  const words = line.split(/\s+/);
  while (words.length > 0 && isSpeck(words[0])) words.shift();
  while (words.length > 0 && isSpeck(words[words.length - 1])) words.pop();
  return words.join('');
}

/** ML Kit writes « for two fillers, and sometimes for one. */
function expandGuillemets(line: string): string {
  if (!line.includes('«')) return line;
  const options = [line.replace(/«/g, '<<'), line.replace(/«/g, '<')];
  return options.find((option) => ZONE_WIDTHS.includes(option.length)) ?? options[0];
}

/** A line of OCR text as ASCII, without the spaces and punctuation that no zone holds. */
export function cleanLine(line: string): string {
  if (ZONE_CHARACTERS.test(line)) return line;
  const isAllLowerCase = !/[A-Z]/.test(line) && /[<«]|\d{6}/.test(line);
  const plain = (isAllLowerCase ? line.toUpperCase() : line).normalize('NFKD');
  const compact = withoutMargins(plain).replace(/[\u0300-\u036f.,:;'"`‘’“”_~=—–-]/g, '');
  return expandGuillemets(compact).replace(/[^!-~]/g, (sign) => SIGNS[sign] ?? '?');
}

/** Whether the OCR saw marks in or beside the line that are no part of it. */
export function hasSpecks(line: string): boolean {
  return /[^A-Za-z0-9<«‹\s]/.test(line) || (/[A-Z]/.test(line) && /^[a-z]+ | [a-z]+$/.test(line));
}

/** Whether OCR text could be a line of a zone or a piece of one, as opposed to ordinary print. */
export function looksLikeZone(line: string): boolean {
  if (/[<«‹]|KKK/.test(line)) return true;
  if (line.length < SHORTEST_DATES_RUN) return false;
  return /[A-Z0-9]{18}/.test(line) || /(?:\d *){5}[A-Za-z](?: *\d){5}/.test(line);
}
