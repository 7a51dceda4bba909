import { cropped, type Pixels } from '@/lib/pixels';

import { framedPart, type Framing, toViewPoint } from '../camera/framing';
import { DARKNESS, findZone, type Search } from '../mrz/pixels/findZone';
import type { Zone } from '../mrz/pixels/fitLayout';

// Leaves about 8 pixels to each character of a passport that fills the window.
const SEARCHED_WIDTH = 500;

function searchesFor({ width }: Pixels): Search[] {
  'worklet';
  const step = Math.max(1, Math.round(width / SEARCHED_WIDTH));
  return [
    { step, darkness: DARKNESS.usual },
    // Finer, but only in the middle: for a document that is still far away.
    { step: Math.ceil(step / 2), darkness: DARKNESS.usual, margin: 0.24 },
    { step, darkness: DARKNESS.blurred },
    { step, darkness: DARKNESS.faint },
  ];
}

/**
 * A worklet that finds the zone around the window, with its outline in the view's points. To keep
 * up with the camera it makes one search a frame, and moves on to the next only when that fails.
 */
export function createFrameReader(framing: Framing): (frame: Pixels) => Zone | null {
  const failures = { count: 0 };
  return (frame) => {
    'worklet';
    const box = framedPart(framing, frame);
    const part = cropped(frame, box);
    const searches = searchesFor(part);
    const zone = findZone(part, [searches[failures.count % searches.length]]);
    if (!zone) {
      failures.count += 1;
      return null;
    }
    const outline = zone.outline.map(({ x, y }) =>
      toViewPoint(framing, frame, { x: box.left + x, y: box.top + y }),
    );
    return { ...zone, outline };
  };
}
