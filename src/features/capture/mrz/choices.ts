import { LAYOUTS, type MrzFormat, type Part } from '@/lib/mrzFormats';

import { ALLOWED } from './pixels/allowed';
import type { Cell } from './pixels/classify';
import { CHARACTERS, UNREADABLE } from './pixels/network';

/** A cost is the natural logarithm of how much less likely a text is: 4 is one in 55. */
export interface Costed {
  text: string;
  cost: number;
}

export interface CellChoices {
  /** The characters that may stand there, likeliest first. */
  choices: Costed[];
  /** How likely it is that the cell shows any of them. */
  readability: number;
}

/** Anything less likely is not considered. */
const MAX_COST = 9;
// Most issuers leave O out of their numbers, because it looks like 0.
const LETTER_O_COST = 1.5;
const PADDED_PARTS: Part[] = ['name', 'givenNames', 'optional', 'personalNumber'];
const SHARE_OF_PADDING = 0.2;
const [FILLER, ZERO, LETTER_O] = [...'<0O'].map((character) => CHARACTERS.indexOf(character));

export function cheapestFirst(all: Costed[]): Costed[] {
  return all.sort((a, b) => a.cost - b.cost);
}

export function choicesAt(
  format: MrzFormat,
  position: number,
  { probabilities }: Cell,
): CellChoices {
  const allowed = ALLOWED[format][position];
  // Where only one of 0 and O may stand, either shape means that one.
  const allowsBoth = allowed.includes(ZERO) && allowed.includes(LETTER_O);
  const seen = allowed.map((answer) =>
    !allowsBoth && (answer === ZERO || answer === LETTER_O)
      ? probabilities[ZERO] + probabilities[LETTER_O]
      : probabilities[answer],
  );

  // What is hidden can be anything, but is often padding.
  const hidden = probabilities[UNREADABLE] + Number.EPSILON;
  const padding = PADDED_PARTS.includes(LAYOUTS[format].parts[position]) ? SHARE_OF_PADDING : 0;
  const shares = allowed.map(
    (answer, index) =>
      seen[index] + hidden * (1 / allowed.length + (answer === FILLER ? padding : 0)),
  );

  const highest = Math.max(...shares);
  const choices: Costed[] = [];
  allowed.forEach((answer, index) => {
    const cost =
      Math.log(highest / shares[index]) + (allowsBoth && answer === LETTER_O ? LETTER_O_COST : 0);
    if (cost < MAX_COST) choices.push({ text: CHARACTERS[answer], cost });
  });
  return { choices: cheapestFirst(choices), readability: seen.reduce((sum, share) => sum + share) };
}
