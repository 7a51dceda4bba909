/** Engine-turned line work, as on a banknote. Every figure is in the card's own units. */

type Point = [x: number, y: number];

/** A line, by how far along it a point is, from 0 to 1. */
type Curve = (along: number) => Point;

/** Gives the next whole number of a range, as the fingerprint decides. */
type Choose = (least: number, most: number) => number;

/** SVG paths. The rings are drawn around the origin, and the ribbon to the right of it. */
export interface Guilloche {
  collar: string;
  petals: string;
  lace: string;
  halo: string;
  ribbon: string;
}

const TURN = 2 * Math.PI;
const SEGMENTS_PER_WAVE = 5;
const SLOPE_STEP = 1e-4;
/** The rings are this much taller than wide, like the portrait inside them. */
const OVAL = 15;

function chooser(fingerprint: string): Choose {
  let position = 0;
  return (least, most) => {
    const byte = parseInt(fingerprint.slice(position, position + 2), 16);
    position += 2;
    return least + (byte % (most - least + 1));
  };
}

function write([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Follows a curve with smooth cubic segments, which takes far fewer points than straight ones. */
function trace(curve: Curve, segments: number): string {
  function handle(along: number, direction: 1 | -1): string {
    const [x, y] = curve(along);
    const [nextX, nextY] = curve(along + SLOPE_STEP);
    const reach = direction / (3 * segments * SLOPE_STEP);
    return write([x + (nextX - x) * reach, y + (nextY - y) * reach]);
  }

  const ends = Array.from({ length: segments }, (_, index) => {
    const along = (index + 1) / segments;
    return `${handle(along, -1)} ${write(curve(along))}`;
  });
  return `M${write(curve(0))}C${handle(0, 1)} ${ends.join('S')}`;
}

/** Threads that swing from one edge to the other, each a little behind the last. */
function weave(from: Curve, to: Curve, waves: number, threads: number): string {
  return Array.from({ length: threads }, (_, thread) =>
    trace((along) => {
      const share = (1 + Math.sin(TURN * (waves * along + thread / threads))) / 2;
      const [fromX, fromY] = from(along);
      const [toX, toY] = to(along);
      return [fromX + (toX - fromX) * share, fromY + (toY - fromY) * share];
    }, waves * SEGMENTS_PER_WAVE),
  ).join('');
}

function ring(radius: number, lobes: number, depth: number): Curve {
  return (along) => {
    const reach = radius + depth * Math.cos(TURN * lobes * along);
    return [reach * Math.sin(TURN * along), -(reach + OVAL) * Math.cos(TURN * along)];
  };
}

function swell(width: number, offset: number, lobes: number, depth: number): Curve {
  return (along) => [width * along, offset + depth * Math.cos(TURN * lobes * (along - 0.5))];
}

/** The same fingerprint always gives the same pattern. */
export function drawGuilloche(fingerprint: string, ribbonWidth: number): Guilloche {
  const choose = chooser(fingerprint);
  // An even number, so that the rings mirror both ways.
  const lobes = 2 * choose(5, 8);
  const frame = ring(57, lobes, 0);
  const collarEdge = ring(choose(68, 72), lobes * choose(1, 2), choose(-3, 2));
  const petalTip = ring(choose(94, 98), lobes, choose(4, 9));
  const withOrAgainstPetals = [1, -1][choose(0, 1)];
  const laceEdge = ring(choose(128, 138), lobes, withOrAgainstPetals * choose(5, 9));
  const haloEdge = ring(choose(205, 230), lobes, choose(6, 18));
  const knots = choose(3, 7);
  const pinch = choose(2, 4);

  return {
    collar: weave(frame, collarEdge, lobes * 2, 4),
    petals: weave(collarEdge, petalTip, lobes, choose(8, 11)),
    lace: weave(petalTip, laceEdge, lobes, choose(9, 13)),
    halo: weave(laceEdge, haloEdge, lobes, choose(11, 14)),
    ribbon: weave(
      swell(ribbonWidth, -7, knots, pinch),
      swell(ribbonWidth, 7, knots, -pinch),
      choose(9, 14),
      7,
    ),
  };
}
