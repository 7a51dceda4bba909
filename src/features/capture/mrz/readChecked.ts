import { fitToPattern, misreadCost, voteCost } from './align';
import { blend, toColumns, wasSeen } from './blend';
import { checkDigit } from './checkDigit';
import { COST } from './lookAlikes';
import { leadOf, rank, type Ranked, sum, SURE_LEAD } from './ranking';
import type { Part, Sightings } from './types';

const FAILED_CHECK = 10;
const FAILED_COMPOSITE = 7;
const LEAD_PER_CORRECTION = 0.5;
const GUESS = 1;
const CLEAR_LEAD = 6;
const FAILING_CANDIDATES = 4;

/** What is known of a field that ends in a check digit. A value is the field without that digit. */
export interface CheckedField {
  pattern: string;
  /** How many blends of the frames to try the check digit on. */
  blendCount: number;
  holds(text: string): boolean;
  /** The values in the printed zone that could be this field. */
  printed: string[];
  /** What speaks against a value, apart from the zone's own text. */
  priorCost(value: string): number;
  /** Whether the composite check digit, if there is one, holds with this text in the field. */
  closes?(text: string): boolean;
}

function valueOf(text: string): string {
  return text.slice(0, -1);
}

/** Whether the composite check holds for this value, with its check digit as seen or put right. */
function suitsComposite(text: string, { closes }: CheckedField): boolean {
  return !closes || closes(text) || closes(valueOf(text) + checkDigit(valueOf(text)));
}

/** One check in ten holds by chance, so a text needs one clear frame, or a fair one and another witness. */
function isWellSeen(text: string, seen: string[], printed: string[]): boolean {
  const costs = seen.map((one) => misreadCost(text, one));
  const fairFrames = costs.filter((cost) => cost < COST.loose).length;
  if (printed.includes(valueOf(text))) return fairFrames > 0;
  const showsCheckDigit = seen.some((one) => one.replace(/O$/, '0').endsWith(text.slice(-1)));
  return showsCheckDigit && (fairFrames > 1 || costs.some((cost) => cost < COST.close));
}

/**
 * G and 6, L and 1, S and 8, U and 0 weigh the same, so a rival may pass the check too. It must be
 * further behind the more the frames had to be corrected, and far behind if one of them shows it.
 */
function isUnrivalled(
  ranking: Ranked<string>[],
  seen: string[],
  isSeriousRival: (text: string) => boolean,
): boolean {
  const corrections = sum(seen, (one) => misreadCost(ranking[0].value, one)) / seen.length;
  const serious = ranking.filter(({ value }, place) => place === 0 || isSeriousRival(value));
  return (
    leadOf(ranking, valueOf) >= SURE_LEAD + corrections * LEAD_PER_CORRECTION &&
    leadOf(serious, valueOf) >= CLEAR_LEAD
  );
}

/** The more witnesses agree on the vote, the less an unsupported guess may differ from it. */
function maxGuessCost(voted: string, { seen, isClean }: Sightings, printed: string[]): number {
  if (isClean) return 0;
  if (seen.some((one) => one !== voted)) return Infinity;
  return printed.includes(valueOf(voted)) ? 3 * COST.twin : COST.close;
}

/**
 * Reads the number or a date. A guess is a text that neither a frame nor the print shows. One
 * look-alike swap "mends" about a third of truly wrong check digits, so a guess stays failed unless
 * the composite check bears it out and refutes the vote.
 */
export function readChecked(sightings: Sightings, field: CheckedField): Part {
  const { seen, isClean } = sightings;
  const { pattern, printed, holds } = field;
  if (seen.length === 0) return { text: '<'.repeat(pattern.length), verdict: 'unsure' };
  const columns = toColumns(pattern, seen);
  const blends = blend(pattern, columns, field.blendCount);
  const [voted] = blends;
  const fitted = seen.map((one) => fitToPattern(pattern, one));
  // The issue date may differ from the expiry date by just the digit that would mend its check.
  const otherPrinted = isClean && printed.includes(valueOf(voted)) ? [] : printed;
  const fromPrint = otherPrinted.flatMap((value) => fitted.map((one) => value + one.slice(-1)));

  const isGuess = (text: string): boolean =>
    !fromPrint.includes(text) && !wasSeen(text, pattern, columns);
  const isVoteRefuted = !holds(voted) && !suitsComposite(voted, field);
  const isSupported = (text: string): boolean =>
    !isGuess(text) || (isVoteRefuted && suitsComposite(text, field));
  const candidates = [
    ...blends.slice(0, FAILING_CANDIDATES),
    ...blends.filter(holds),
    ...fitted,
    ...fromPrint,
  ];
  const guessLimit = maxGuessCost(voted, sightings, printed);
  const ranking = rank(
    candidates.filter((text) => isSupported(text) || misreadCost(text, voted) <= guessLimit),
    (text) =>
      voteCost(text, seen) +
      field.priorCost(valueOf(text)) +
      (isGuess(text) ? GUESS : 0) +
      (holds(text) ? 0 : FAILED_CHECK) +
      (suitsComposite(text, field) ? 0 : FAILED_COMPOSITE),
  );

  const text = ranking[0].value;
  // The composite check bears out the right check digit just as well when the printed one is wrong.
  const guessesCheckDigit = isGuess(text) && !text.endsWith(voted.slice(-1));
  if (!holds(text) || ((!isSupported(text) || guessesCheckDigit) && !holds(voted))) {
    return { text: valueOf(text) + voted.slice(-1), verdict: 'failed' };
  }
  const overrulesSoundVote = holds(voted) && valueOf(text) !== valueOf(voted);
  const isSure =
    !overrulesSoundVote &&
    isSupported(text) &&
    isWellSeen(text, seen, printed) &&
    isUnrivalled(ranking, seen, (rival) => isGuess(text) || (holds(rival) && !isGuess(rival)));
  return { text, verdict: isSure ? 'sure' : 'unsure' };
}
