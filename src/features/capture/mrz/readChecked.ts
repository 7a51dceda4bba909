import { fitToPattern, misreadCost, voteCost } from './align';
import { blend, toColumns, wasSeen } from './blend';
import { checkDigit } from './checkDigit';
import { COST } from './lookAlikes';
import type { Part, Sightings } from './types';
import { leadOf, rank, sum, SURE_LEAD } from './ranking';

const FAILED_CHECK = 8;
const FAILED_COMPOSITE = 5;
const LEAD_PER_CORRECTION = 1;
const BLENDS = 80;
const FAILING_CANDIDATES = 4;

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

function valueOf(text: string): string {
  return text.slice(0, -1);
}

/** Whether the composite check holds for this value, with its check digit as seen or put right. */
function suitsComposite(text: string, { closes }: CheckedField): boolean {
  return !closes || closes(text) || closes(valueOf(text) + checkDigit(valueOf(text)));
}

/** One check in ten holds by chance, so a text needs the print, one clear frame or two fair ones. */
function isWellSeen(text: string, seen: string[], printed: string[]): boolean {
  const costs = seen.map((one) => misreadCost(text, one));
  const support = sum(costs, (cost) => Number(cost < COST.close) + Number(cost < COST.loose));
  if (printed.includes(valueOf(text))) return support >= 1;
  return support >= 2 && seen.some((one) => one.replace(/O$/, '0').endsWith(text.slice(-1)));
}

/**
 * Reads the number or a date. One look-alike swap "mends" about a third of truly wrong check
 * digits, so a guess stays failed unless the composite check bears it out and refutes the vote.
 */
export function readChecked({ seen, isClean }: Sightings, field: CheckedField): Part {
  const { pattern, printed, holds } = field;
  if (seen.length === 0) return { text: '<'.repeat(pattern.length), verdict: 'unsure' };
  const columns = toColumns(pattern, seen);
  const blends = blend(pattern, columns, BLENDS);
  const [voted] = blends;
  const fitted = seen.map((one) => fitToPattern(pattern, one));
  // The issue date may differ from the expiry date by just the digit that would mend its check.
  const otherPrinted = isClean && printed.includes(valueOf(voted)) ? [] : printed;
  const fromPrint = otherPrinted.flatMap((value) => fitted.map((one) => value + one.slice(-1)));

  const isGuess = (text: string): boolean =>
    !fromPrint.includes(text) && !wasSeen(text, pattern, columns);
  const isCrossChecked = (text: string): boolean =>
    !holds(voted) && suitsComposite(text, field) && !suitsComposite(voted, field);
  const candidates = [
    ...blends.slice(0, FAILING_CANDIDATES),
    ...blends.filter(holds),
    ...fitted,
    ...fromPrint,
  ];
  const ranking = rank(
    candidates.filter((text) => !isClean || !isGuess(text) || isCrossChecked(text)),
    (text) =>
      voteCost(text, seen) +
      field.priorCost(valueOf(text)) +
      (holds(text) ? 0 : FAILED_CHECK) +
      (suitsComposite(text, field) ? 0 : FAILED_COMPOSITE),
  );

  const text = ranking[0].value;
  if (!holds(text) || (isGuess(text) && !holds(voted) && !isCrossChecked(text))) {
    return { text: valueOf(text) + voted.slice(-1), verdict: 'failed' };
  }
  // G and 6, L and 1, S and 8, U and 0 weigh the same, so a rival may pass the check too.
  // The more the frames had to be corrected, the further behind that rival must be.
  const neededLead =
    SURE_LEAD + Math.min(...seen.map((one) => misreadCost(text, one))) * LEAD_PER_CORRECTION;
  const isSure =
    !isGuess(text) && isWellSeen(text, seen, printed) && leadOf(ranking, valueOf) >= neededLead;
  return { text, verdict: isSure ? 'sure' : 'unsure' };
}
