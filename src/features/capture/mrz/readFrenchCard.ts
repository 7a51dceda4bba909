import { checkHolds } from '@/lib/checkDigit';

import { misreadCost } from './align';
import { toColumns, vote } from './blend';
import type { Candidate } from './lineCandidates';
import type { Part, Verdict, Zone } from './types';

// Surname and issuing office; then number, given names, birth date, sex and a check of both lines.
const UPPER_LINE = `IDFRAl${'a'.repeat(24)}nnnnnn`;
const LOWER_LINE = `ddmdnnnddddddl${'a'.repeat(13)}ddmddddsd`;
const MAX_LINE_COST = 12;

function linesLike(pattern: string, rows: string[]): string[] {
  return rows.filter((row) => misreadCost(pattern, row) <= MAX_LINE_COST);
}

/** The French identity card issued until 2021 has a layout of its own, without an expiry date. */
export function readFrenchCard(candidates: Candidate[]): Zone | null {
  const rows = candidates.map(({ text }) => text);
  const uppers = linesLike(
    UPPER_LINE,
    rows.filter((row) => /^.{0,4}FRA/.test(row)),
  );
  const lowers = uppers.length > 0 ? linesLike(LOWER_LINE, rows) : [];
  if (lowers.length === 0) return null;

  const upper = vote(UPPER_LINE, toColumns(UPPER_LINE, uppers));
  const lower = vote(LOWER_LINE, toColumns(LOWER_LINE, lowers));
  const allHolds = checkHolds(upper + lower);
  const [number, birth] = [lower.slice(0, 13), lower.slice(27, 34)];
  const isUnexplained = !allHolds && checkHolds(number) && checkHolds(birth);
  const checked = (text: string): Part => ({
    text,
    verdict: checkHolds(text) && !isUnexplained ? 'sure' : 'failed',
  });
  // The closing check covers the names, but cannot tell K from a filler.
  const isClean = [...uppers, ...lowers].every((row) => row === upper || row === lower);
  const named = (text: string): Part => {
    const [name] = text.split('<<<');
    const isPadded = /^<*$/.test(text.slice(name.length));
    return { text: name, verdict: allHolds && isClean && isPadded ? 'sure' : 'unsure' };
  };
  const verdict: Verdict = allHolds ? 'sure' : 'unsure';

  return {
    format: 'French card',
    lines: [upper, lower],
    frameCount: Math.min(uppers.length, lowers.length),
    code: { text: 'ID', verdict: 'sure' },
    issuer: { text: 'FRA', verdict: 'sure' },
    nationality: { text: 'FRA', verdict: 'sure' },
    surname: named(upper.slice(5, 30)),
    givenNames: named(lower.slice(13, 27)),
    number: checked(number),
    birth: checked(birth),
    sex: { text: lower[34], verdict },
    expiry: { text: '<<<<<<<', verdict: 'unsure' },
  };
}
