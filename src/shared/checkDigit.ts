const WEIGHTS = [7, 3, 1];

/** The 7-3-1 check digit of ICAO 9303-3 §4.9. A to Z count 10 to 35, and the filler `<` 0. */
export function checkDigit(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    sum += (parseInt(text[index], 36) || 0) * WEIGHTS[index % WEIGHTS.length];
  }
  return String(sum % 10);
}
