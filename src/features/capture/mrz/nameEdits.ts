import { distance } from 'fastest-levenshtein';

import { align } from './align';
import { isPrinted } from './nameCost';
import type { PrintedWords } from './printedZone';

const FILLER_LOOK_ALIKE = /[KSCX]|^[ERL]|[ERL]$/g;

function splice(text: string, start: number, end: number, insert: string): string {
  return text.slice(0, start) + insert + text.slice(end);
}

/** `name` with one of its differences from `other` taken over, for each such difference. */
export function editsFromFrame(name: string, other: string): string[] {
  if (name === other) return [];
  const indexes = [...align(name, other), other.length];
  const edits: string[] = [];
  let start = 0;
  let otherStart = 0;
  indexes.forEach((index, position) => {
    if (index < 0 || name[position] !== other[index]) {
      edits.push(splice(name, position, position + 1, other[index] ?? ''));
      return;
    }
    if (position > start || index > otherStart) {
      edits.push(splice(name, start, position, other.slice(otherStart, index)));
    }
    start = position + 1;
    otherStart = index + 1;
  });
  return edits;
}

/** `name` with a letter taken for a misread filler, or for a second reading of the one beside it. */
export function fillerEdits(name: string, printed: PrintedWords): string[] {
  return [...name.matchAll(/[A-Z]+/g)]
    .filter(([word]) => !isPrinted(word, printed))
    .flatMap(({ 0: word, index: start }) => [
      ...[...word.matchAll(FILLER_LOOK_ALIKE)].flatMap(({ index }) => {
        const isAtEdge = index === 0 || index === word.length - 1;
        const at = start + index;
        return (isAtEdge ? ['<', ''] : ['<']).map((insert) => splice(name, at, at + 1, insert));
      }),
      ...[...word.matchAll(/(?=[KSCXE]{2})/g)].map(({ index }) =>
        splice(name, start + index, start + index + 2, '<<'),
      ),
    ]);
}

/** `name` ended at a gap between its words, or with the double filler moved to that gap. */
export function gapEdits(name: string): string[] {
  const single = name.replace('<<', '<');
  const moved = [...single.matchAll(/</g)].map(({ index }) => splice(single, index, index, '<'));
  return [...moved, ...[...name.matchAll(/<+/g)].map(({ index }) => name.slice(0, index))];
}

/** `name` with a printed word in place of a stretch like it between fillers or their look-alikes. */
export function editsFromPrint(name: string, printed: PrintedWords): string[] {
  const gaps = [...name.matchAll(/[<KSCXERL]/g)].map(({ index }) => index);
  const present = name.split('<');
  const missing = [...printed.keys()].filter((word) => !present.includes(word));
  const edits: string[] = [];
  for (const before of [-1, ...gaps]) {
    for (const after of [...gaps, name.length]) {
      if (after - before <= 2) continue;
      const stretch = name.slice(before + 1, after);
      for (const word of missing) {
        const allowedEdits = Math.floor((word.length + 1) / 4);
        if (Math.abs(word.length - stretch.length) > Math.min(1, allowedEdits)) continue;
        if (distance(word, stretch) > allowedEdits) continue;
        edits.push(
          splice(name, Math.max(0, before), after + 1, `${before < 0 ? '' : '<'}${word}<`),
        );
      }
    }
  }
  return edits;
}
