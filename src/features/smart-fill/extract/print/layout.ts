import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

export const rightOf = (box: Box): number => box.left + box.width;
export const bottomOf = (box: Box): number => box.top + box.height;
export const centreOf = (box: Box): number => box.left + box.width / 2;
export const middleOf = (box: Box): number => box.top + box.height / 2;

/** The measure of all distances between two lines. */
export const lineHeightOf = (a: Box, b: Box): number => (a.height + b.height) / 2;

/** How many line heights `lower` lies below `upper`. */
export function rowsBetween(upper: Box, lower: Box): number {
  return (middleOf(lower) - middleOf(upper)) / lineHeightOf(upper, lower);
}

export function isSameRow(a: Box, b: Box): boolean {
  return Math.abs(rowsBetween(a, b)) < 0.7;
}

export function isLeftAligned(a: Box, b: Box): boolean {
  return Math.abs(a.left - b.left) < 1.5 * lineHeightOf(a, b);
}

/** From the top down, and each from left to right. */
export function rowsOf<Item extends { box: Box }>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const item of [...items].sort((a, b) => middleOf(a.box) - middleOf(b.box))) {
    const row = rows.at(-1);
    if (row && isSameRow(row[0].box, item.box)) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.left - b.box.left));
}

/** The next line to the right, on the same row. */
export function lineBeside({ box }: TextLine, lines: TextLine[]): TextLine | undefined {
  const distanceTo = (other: Box): number =>
    (other.left - rightOf(box)) / box.height + 4 * Math.abs(rowsBetween(box, other));
  return lines
    .filter((other) => isSameRow(box, other.box) && other.box.left > rightOf(box) - box.height)
    .filter((other) => other.box.left > centreOf(box))
    .sort((a, b) => distanceTo(a.box) - distanceTo(b.box))[0];
}
