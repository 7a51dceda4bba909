import { checkDigit } from '@/lib/checkDigit';

import { fitToPattern, misreadCost, swapsCost, voteCost } from './align';
import { blend, toColumns, vote, wasSeen } from './blend';
import { ZONE_CHARACTERS } from './cleanLine';
import { COST } from './lookAlikes';
import { leadOf, rank, type Ranked, sum, SURE_LEAD } from './ranking';
import type { Part, Sightings } from './types';

// How widely to look for rivals to a vote that passes its check, and for repairs to one that fails.
const RIVALS = { count: 20, maxHandicap: 8 };
const REPAIRS = { count: 150, maxHandicap: 12 };
const FAILING_CANDIDATES = 3;

const FAILED_CHECK = 14;
const FAILED_CHECK_AGREED_ON = 8;
const FAILED_COMPOSITE = 5;
const GUESS = 2;

const LEAD_PER_CORRECTION = 0.5;
const AMPLE_LEAD = 6;
const FAIR_FRAME = 6;
const MUCH_LIKELIER = 1.5;

/** What is known of a field that ends in a check digit. A value is the field without that digit. */
export interface CheckedField {
  pattern: string;
  holds(text: string): boolean;
  /** The values in the printed zone that could be this field. */
  printed: string[];
  /** What speaks against a value, apart from the zone's own text. */
  priorCost(value: string): number;
  /** Whether the composite check digit, if there is one, holds with this text in the field. */
  closes?(text: string): boolean;
}

/** The texts that the field could be. */
interface Ballot {
  /** What the frames say by themselves, before any check. */
  voted: string;
  candidates: string[];
  /** Neither the frames nor the print show this text. */
  isGuess(text: string): boolean;
}

function valueOf(text: string): string {
  return text.slice(0, -1);
}

function gatherCandidates(seen: string[], field: CheckedField): Ballot {
  const { pattern, printed, holds } = field;
  const fitted = seen.map((one) => fitToPattern(pattern, one));
  // The pattern alone cannot tell which character a frame has dropped; a typical frame can.
  const [typical] = rank(fitted, (text) => voteCost(text, seen));
  const columns = toColumns(typical.value, seen);
  const voted = vote(pattern, columns);
  const printColumns = toColumns(valueOf(typical.value), printed);
  const allColumns = columns.map((column, position) => column + (printColumns[position] ?? ''));
  const blends = blend(pattern, allColumns, holds(voted) ? RIVALS : REPAIRS);
  const fromPrint = printed.flatMap((value) => fitted.map((one) => value + one.slice(-1)));
  const likely = blends.filter((text, place) => place < FAILING_CANDIDATES || holds(text));
  return {
    voted,
    candidates: likely.concat(voted, fitted, fromPrint),
    isGuess: (text) => !fromPrint.includes(text) && !wasSeen(text, pattern, columns),
  };
}

/** Whether the composite check holds for this value, with its check digit as seen or put right. */
function suitsComposite(text: string, { closes }: CheckedField): boolean {
  return !closes || closes(text) || closes(valueOf(text) + checkDigit(valueOf(text)));
}

/**
 * One look-alike swap "mends" about a third of truly wrong check digits, so a repair needs a frame,
 * the print or the composite check behind it. The composite weighs the number as its own check digit
 * does: it shows that something was misread, but not what.
 */
function isRepairBorneOut(
  text: string,
  { voted, isGuess }: Ballot,
  { isClean }: Sightings,
  field: CheckedField,
): boolean {
  const favoursRepair = suitsComposite(text, field);
  const favoursVote = suitsComposite(voted, field);
  if (!isGuess(text)) {
    if (!field.closes) return true;
    return isClean ? !favoursVote : favoursRepair || !favoursVote;
  }
  if (favoursVote || !favoursRepair || !text.endsWith(voted.slice(-1))) return false;
  if (!isClean) return true;
  const gain = field.priorCost(valueOf(voted)) - field.priorCost(valueOf(text));
  return gain >= MUCH_LIKELIER && misreadCost(text, voted) < COST.close;
}

function isAgreedOn(text: string, seen: string[], printed: string[]): boolean {
  return seen.every((one) => one === text) && (seen.length > 1 || printed.includes(valueOf(text)));
}

/** One check in ten holds by chance, so a text in a noisy zone needs two witnesses. */
function isWellSeen(text: string, { seen, isSharp }: Sightings, printed: string[]): boolean {
  const showsCheckDigit = seen.some((one) => swapsCost(text.slice(-1), one.slice(-1)) < COST.close);
  if (!showsCheckDigit) return false;

  const costs = seen.map((one) => misreadCost(text, one));
  const fairFrames = costs.filter((cost) => cost < FAIR_FRAME).length;
  if (printed.includes(valueOf(text))) return fairFrames > 0;
  const hasClearFrame = costs.some((cost) => cost < COST.close);
  return hasClearFrame && (fairFrames > 1 || (isSharp && seen.every((one) => one === text)));
}

/** The more the frames had to be corrected, the further behind any other value must be. */
function isWellAhead(ranking: Ranked<string>[], seen: string[]): boolean {
  const corrections = sum(seen, (one) => misreadCost(ranking[0].value, one)) / seen.length;
  return (
    leadOf(ranking, valueOf) >= Math.min(AMPLE_LEAD, SURE_LEAD + corrections * LEAD_PER_CORRECTION)
  );
}

/** G and 6, L and 1, S and 8, U and 0 weigh the same, so a frame may show a rival that passes too. */
function isDisputed(text: string, seen: string[], { holds, printed }: CheckedField): boolean {
  const rivals = seen.filter(
    (one) => one !== text && ZONE_CHARACTERS.test(one) && one.length === text.length && holds(one),
  );
  return rivals.some(
    (rival) => printed.includes(valueOf(rival)) || !printed.includes(valueOf(text)),
  );
}

/** Reads the number or a date: the text that best fits the frames, the print and the checks. */
export function readChecked(sightings: Sightings, field: CheckedField): Part {
  const { seen, isClean } = sightings;
  const { pattern, printed, holds } = field;
  if (seen.length === 0) return { text: '<'.repeat(pattern.length), verdict: 'unsure' };

  const ballot = gatherCandidates(seen, field);
  const { voted, isGuess } = ballot;
  const isBorneOut = (text: string): boolean =>
    holds(voted) ? !isGuess(text) : isRepairBorneOut(text, ballot, sightings, field);
  // A flawless zone gives no reason to suspect the OCR.
  const candidates = ballot.candidates.filter(
    (text) => !isClean || text === voted || (holds(text) && isBorneOut(text)),
  );
  const failedCheckCost = isAgreedOn(voted, seen, printed) ? FAILED_CHECK_AGREED_ON : FAILED_CHECK;
  const ranking = rank(
    candidates,
    (text) =>
      voteCost(text, seen) +
      field.priorCost(valueOf(text)) +
      (isGuess(text) ? GUESS : 0) +
      (holds(text) ? 0 : failedCheckCost) +
      (suitsComposite(text, field) ? 0 : FAILED_COMPOSITE),
  );

  const text = ranking[0].value;
  if (!holds(text) || (!holds(voted) && !isBorneOut(text))) {
    return { text: valueOf(text) + voted.slice(-1), verdict: 'failed' };
  }
  // The print may be the one that was misread, and only a composite check can tell.
  const overrulesSoundVote = text !== voted && (holds(voted) || (isClean && !field.closes));
  const isSure =
    !overrulesSoundVote &&
    isWellSeen(text, sightings, printed) &&
    isWellAhead(ranking, seen) &&
    !isDisputed(text, seen, field);
  return { text, verdict: isSure ? 'sure' : 'unsure' };
}
