import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { looksLikeZone } from './cleanLine';

const MIN_ZONE_ROW_LENGTH = 20;
const MAX_NARROW_PIECE_LENGTH = 3;

export function middleOf({ left, top, width, height }: Box): { x: number; y: number } {
  return { x: left + width / 2, y: top + height / 2 };
}

export function boxAround(boxes: Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const right = Math.max(...boxes.map((box) => box.left + box.width));
  const bottom = Math.max(...boxes.map((box) => box.top + box.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** `box` with a margin on every side, in whole pixels, as far as the image reaches. */
export function withMargin(
  box: Box,
  margin: number,
  image: { width: number; height: number },
): Box {
  const left = Math.max(0, Math.round(box.left - margin));
  const top = Math.max(0, Math.round(box.top - margin));
  const right = Math.min(image.width, Math.round(box.left + box.width + margin));
  const bottom = Math.min(image.height, Math.round(box.top + box.height + margin));
  return { left, top, width: right - left, height: bottom - top };
}

/** ML Kit also reads text that runs up or down the image. */
export function isSideways({ text, box }: TextLine): boolean {
  return text.length > MAX_NARROW_PIECE_LENGTH && box.height > box.width;
}

function continues(before: TextLine, after: TextLine): boolean {
  if (isSideways(before) || isSideways(after)) return false;
  const [first, second] = [before.box, after.box];
  const height = Math.min(first.height, second.height);
  const isLevel = Math.abs(middleOf(first).y - middleOf(second).y) < height / 2;
  return isLevel && second.left > first.left + first.width - height;
}

/** Lines from top to bottom, with those side by side joined: ML Kit splits and reorders them. */
export function toRows(lines: TextLine[]): TextLine[] {
  const rows: TextLine[][] = [];
  for (const line of [...lines].sort((a, b) => a.box.left - b.box.left)) {
    const row = rows.find((pieces) => continues(pieces[pieces.length - 1], line));
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows
    .map((pieces) => ({
      text: pieces.map(({ text }) => text).join(' '),
      box: boxAround(pieces.map(({ box }) => box)),
    }))
    .sort((a, b) => middleOf(a.box).y - middleOf(b.box).y);
}

/** Whether the row looks like a zone's, whether or not it can be read. */
export function isZoneRow({ text }: TextLine): boolean {
  return text.length >= MIN_ZONE_ROW_LENGTH && looksLikeZone(text);
}

export function findZoneBox(rows: TextLine[]): Box | null {
  const zoneRows = rows.filter(isZoneRow);
  return zoneRows.length > 0 ? boxAround(zoneRows.map(({ box }) => box)) : null;
}
