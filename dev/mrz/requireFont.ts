import { execFileSync } from 'node:child_process';

/** sharp would quietly draw a missing font in another. */
export function requireFont(family: string): void {
  if (execFileSync('fc-list', [family]).length > 0) return;
  throw new Error(`The font ${family} is not installed. docs/scanning.md names its package.`);
}
