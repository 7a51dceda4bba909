/** "3F9A 07C2" for 3f9a07c2. */
export function formatFingerprint(hex: string): string {
  return hex.toUpperCase().replace(/.{4}(?=.)/g, '$& ');
}
