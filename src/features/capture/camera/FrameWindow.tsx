import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { darkColors, radius } from '@/shared/theme';

import type { Size } from './framing';
import { chevronRow } from '../utils/chevronRow';

export interface FrameWindowProps extends Size {
  /** What the camera looks for is in the window. */
  isFound: boolean;
  /** Sketches where a machine-readable zone belongs. */
  showsZone?: boolean;
}

const EDGE = 3;
const CHEVRONS = 22;

function outline({ width, height }: Size): string {
  const corner = radius.md;
  const across = width - EDGE - 2 * corner;
  const down = height - EDGE - 2 * corner;
  const turn = (x: number, y: number): string =>
    `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return `M${EDGE / 2 + corner} ${EDGE / 2}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** On a dark band, as the page behind it is as light as its ink. */
function ZoneSketch({ width, height }: Size): ReactNode {
  const rows = [0.81, 0.89].map((level) =>
    chevronRow(width * 0.07, height * level, width * 0.88, CHEVRONS),
  );
  return (
    <G>
      <Rect
        x={width * 0.035}
        y={height * 0.75}
        width={width * 0.93}
        height={height * 0.2}
        rx={radius.sm}
        fill={darkColors.scrim}
        opacity={0.6}
      />
      <Path
        d={rows.join('')}
        fill="none"
        stroke={darkColors.text}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function FrameWindow({ isFound, showsZone, ...window }: FrameWindowProps): ReactNode {
  const edge = outline(window);
  const corners = `M0 0H${window.width}V${window.height}H0z${edge}`;
  return (
    <View aria-hidden>
      <Svg {...window}>
        <Path d={corners} fill={darkColors.scrim} fillRule="evenodd" />
        <Path
          d={edge}
          fill="none"
          stroke={isFound ? darkColors.valid : darkColors.text}
          strokeWidth={EDGE}
        />
        {showsZone && <ZoneSketch {...window} />}
      </Svg>
    </View>
  );
}
