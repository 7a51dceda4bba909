const WEIGHTS = [7, 3, 1];
const VALUES = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The 7-3-1 check digit of ICAO 9303-3 §4.9. A to Z count 10 to 35, and the filler `<` 0. */
export function checkDigit(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    const value = VALUES.indexOf(text[index]);
    if (value > 0) sum += value * WEIGHTS[index % WEIGHTS.length];
  }
  return VALUES[sum % 10];
}

/** Whether the last character is the check digit of the rest. An empty field may end in a filler. */
export function checkHolds(text: string): boolean {
  if (text.endsWith('<')) return /^<+$/.test(text);
  return checkDigit(text.slice(0, -1)) === text.slice(-1);
}
