import {
  type Box,
  DetectionService,
  type Image,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';

import type { Point } from '@/lib/textLines';

const OPTIONS = {
  channelOrder: 'bgr',
  limitType: 'resize_long',
  textPixelThreshold: 0.2,
  boxScoreThreshold: 0.4,
  unclipRatio: 1.6,
} as const;
// The fine pass finds small labels. Only the coarse one finds spaced-out or blurred letters.
const FINE_SIDE = 960;
const COARSE_SIDE = 480;
// No card holds more. The grain of a table can look like hundreds of tiny lines.
const MOST_LINES = 100;

const runsUpOrDown = ({ width, height }: Box): boolean => height > 2 * width;

function sharedArea(a: Box, b: Box): number {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, across) * Math.max(0, down);
}

function isMissedBy(found: Box[], box: Box): boolean {
  const covered = found.reduce((sum, other) => sum + sharedArea(box, other), 0);
  return covered < box.width * box.height * 0.3;
}

/** Makes a function that gives the corners of each line that runs across an image. */
export function createLineFinder(
  runtime: OrtModule,
  model: OrtInferenceSession,
): (image: Image) => Promise<Point[][]> {
  const detector = new DetectionService(runtime, model, OPTIONS);

  return async (image) => {
    const coarse = await detector.run(image, { maxSideLength: COARSE_SIDE });
    if (coarse.filter(runsUpOrDown).length > coarse.length / 2) return [];

    const fine = await detector.run(image, { maxSideLength: FINE_SIDE });
    return [...fine, ...coarse.filter((box) => isMissedBy(fine, box))]
      .filter((box) => !runsUpOrDown(box))
      .sort((a, b) => b.width - a.width)
      .slice(0, MOST_LINES)
      .flatMap(({ points }) => (points ? [points] : []));
  };
}
