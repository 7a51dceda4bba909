import { fitToPattern, misreadCost } from './align';
import { COST, lookAlikesOf } from './lookAlikes';
import type { Part, Sightings } from './types';
import { leadOf, rank, splice, SURE_LEAD, voteCost } from './vote';

const FAILED_CHECK = 10;
const MAX_BLENDS = 24;

/** What is known of a field that ends in a check digit. A value is the field without that digit. */
export interface CheckedField {
  pattern: string;
  holds(text: string): boolean;
  /** The values in the printed zone that could be this field. */
  printed: string[];
  /** What speaks against a value, apart from the zone's own text. */
  priorCost(value: string): number;
  /** Whether a second check digit bears out `text`, and not the value as it was voted. */
  isCrossChecked?(text: string, votedValue: string): boolean;
}

function valueOf(text: string): string {
  return text.slice(0, -1);
}

/** The likeliest texts that take each character from one frame or another, best first. */
export function blendFrames(pattern: string, seen: string[]): string[] {
  const fitted = seen.map((one) => fitToPattern(pattern, one));
  const costs = new Map<string, number>();
  const best = (texts: string[]): string[] =>
    rank(texts, (text) => costs.get(text) ?? voteCost(text, seen))
      .slice(0, MAX_BLENDS)
      .map(({ value, cost }) => {
        costs.set(value, cost);
        return value;
      });

  let blends = best(fitted);
  for (let index = 0; index < pattern.length; index += 1) {
    const characters = [...new Set(fitted.map((text) => text[index]))];
    if (characters.length === 1) continue;
    blends = best(
      blends.flatMap((text) => characters.map((one) => splice(text, index, index + 1, one))),
    );
  }
  return blends;
}

function lookAlikeSwaps(pattern: string, text: string): string[] {
  return [...valueOf(text)].flatMap((character, index) =>
    lookAlikesOf(pattern[index], character).map((other) => splice(text, index, index + 1, other)),
  );
}

/**
 * Reads the number or a date. One look-alike swap "mends" about a third of truly wrong check
 * digits, so a character that no frame saw is accepted only with a second witness.
 */
export function readChecked({ seen, isClean }: Sightings, field: CheckedField): Part {
  const { pattern, printed, holds } = field;
  if (seen.length === 0) return { text: '<'.repeat(pattern.length), verdict: 'unsure' };
  const costOf = (text: string): number =>
    voteCost(text, seen) + field.priorCost(valueOf(text)) + (holds(text) ? 0 : FAILED_CHECK);

  const blends = blendFrames(pattern, seen);
  const [voted] = blends;
  const fromPrint = printed.flatMap((value) => blends.map((blend) => value + blend.slice(-1)));
  const crossChecked = lookAlikeSwaps(pattern, voted).filter(
    (swap) => !holds(voted) && holds(swap) && field.isCrossChecked?.(swap, valueOf(voted)),
  );
  const isVotedInPrint = isClean && printed.includes(valueOf(voted));
  const candidates = [...blends, ...(isVotedInPrint ? [] : fromPrint), ...crossChecked];
  const ranking = rank(candidates, costOf);
  const text = ranking[0].value;
  if (!holds(text)) return { text, verdict: 'failed' };

  // G and 6, L and 1, S and 8, U and 0 weigh the same, so a check that holds is no proof.
  const isAsSeen = isClean && text === voted;
  const unseenRivals = isAsSeen ? [] : [text, voted].flatMap((one) => lookAlikeSwaps(pattern, one));
  const lead = Math.min(
    leadOf(ranking, valueOf),
    leadOf([ranking[0], ...rank(unseenRivals.filter(holds), costOf)], valueOf),
  );
  const witnesses =
    seen.filter((one) => misreadCost(text, one) < COST.loose).length +
    (printed.includes(valueOf(text)) ? 2 : 0);
  return { text, verdict: lead >= SURE_LEAD && (isAsSeen || witnesses >= 2) ? 'sure' : 'unsure' };
}
