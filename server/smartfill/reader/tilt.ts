import type { GreyImage } from '../images';

const STEEPEST_DEGREES = 15;
const STEP_DEGREES = 0.25;
const EDGE_CONTRAST = 24;

type Point = [x: number, y: number];

function edgePoints({ pixels, width, height }: GreyImage): Point[] {
  const points: Point[] = [];
  for (let y = 1; y < height; y += 1) {
    for (let x = 1; x < width; x += 1) {
      const at = y * width + x;
      const across = Math.abs(pixels[at] - pixels[at - 1]);
      const down = Math.abs(pixels[at] - pixels[at - width]);
      if (Math.max(across, down) > EDGE_CONTRAST) points.push([x, y]);
    }
  }
  return points;
}

/** How much the points bunch into rows and columns of this tilt. */
function bunching(points: Point[], degrees: number, side: number): number {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const rows = new Uint32Array(3 * side);
  const columns = new Uint32Array(3 * side);
  for (const [x, y] of points) {
    rows[Math.round(side + y - x * slope)] += 1;
    columns[Math.round(side + x + y * slope)] += 1;
  }
  return rows.reduce((sum, count, index) => sum + count ** 2 + columns[index] ** 2, 0);
}

/** Degrees clockwise. A few are enough to break OCR's lines apart and to hide a barcode. */
export function measureTilt(image: GreyImage): number {
  const points = edgePoints(image);
  const side = Math.max(image.width, image.height);
  let best = { degrees: 0, score: bunching(points, 0, side) };
  for (let degrees = -STEEPEST_DEGREES; degrees <= STEEPEST_DEGREES; degrees += STEP_DEGREES) {
    const score = bunching(points, degrees, side);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}
