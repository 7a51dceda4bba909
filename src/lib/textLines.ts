import type { TextLine } from './services/textRecognizer';

export interface Point {
  x: number;
  y: number;
}

const STEEPEST_TILT = Math.PI / 4;

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/**
 * A line from its four corners, clockwise from its start. Null for text on its side or upside down,
 * which phones read too, and which would pass for an upright page.
 */
export function uprightLine(text: string, corners: Point[]): TextLine | null {
  if (corners.length < 4) return null;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const tilt = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  if (Math.abs(tilt) >= STEEPEST_TILT) return null;

  const width = distanceBetween(topLeft, topRight);
  const height = distanceBetween(topLeft, bottomLeft);
  const left = (topLeft.x + bottomRight.x - width) / 2;
  const top = (topLeft.y + bottomRight.y - height) / 2;
  return { text, box: { left, top, width, height }, tilt };
}
