import type { TextLine } from '@/lib/services/textRecognizer';

import { centreOf, middleOf, rightOf } from './layout';

function covers({ box, tilt = 0 }: TextLine, x: number, y: number): boolean {
  const [right, down] = [x - centreOf(box), y - middleOf(box)];
  const along = right * Math.cos(tilt) + down * Math.sin(tilt);
  const across = down * Math.cos(tilt) - right * Math.sin(tilt);
  // Where an overprint crosses other print, OCR loses its letters too, so it is longer than its box.
  return Math.abs(along) < box.width / 2 + box.height && Math.abs(across) < box.height / 2;
}

/** A line that starts or ends under a stamp may have lost characters there, unknown to the engine. */
export function doubtCoveredEnds(line: TextLine, overprints: TextLine[]): TextLine {
  const { text, box, doubts = [] } = line;
  const ends = [
    { place: 0, x: box.left },
    { place: text.length - 1, x: rightOf(box) },
  ];
  const covered = ends.filter(({ x }) =>
    overprints.some((overprint) => covers(overprint, x, middleOf(box))),
  );
  return { ...line, doubts: [...new Set([...doubts, ...covered.map(({ place }) => place)])] };
}
