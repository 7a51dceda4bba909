const WEIGHTS = [7, 3, 1];
const VALUES = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Digits count as themselves, A to Z as 10 to 35, and the filler as 0. */
export function checkDigit(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] !== '<') sum += VALUES.indexOf(text[index]) * WEIGHTS[index % WEIGHTS.length];
  }
  return String(sum % 10);
}

/** Whether the last character is the check digit of the rest. An empty field may end in a filler. */
export function checkHolds(text: string): boolean {
  return /^<+$/.test(text) || checkDigit(text.slice(0, -1)) === text.slice(-1);
}
