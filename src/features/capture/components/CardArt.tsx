import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import { chevronRow } from '../utils/chevronRow';

const [WIDTH, HEIGHT] = [160, 104];
const ZONE = chevronRow(16, 80, 132, 16) + chevronRow(16, 90, 132, 16);
const DETAILS = 'M66 22h52M66 36h76M66 50h40';
const BARS = [0, 3, 9, 12, 15, 22, 28, 31, 38, 41, 44, 50, 57, 60, 66, 69]
  .map((x) => `M${17 + x} 20v36`)
  .join('');

const PRINT = {
  page: DETAILS + ZONE,
  front: `${DETAILS}M16 84c6-12 8 6 14-2s6 4 12 0 6 0 10 0M66 84h76`,
  back: `${BARS}M102 24h40M102 38h28M102 52h34${ZONE}`,
};

/** A sketch of a passport's page, or of one side of a card. */
export function CardArt({ face, width }: { face: keyof typeof PRINT; width: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect x={1} y={1} width={WIDTH - 2} height={HEIGHT - 2} rx={10} fill={colors.card} />
          {face !== 'back' && (
            <G>
              <Rect x={16} y={16} width={38} height={46} rx={5} fill={colors.well} />
              <Circle cx={35} cy={34} r={7.5} />
              <Path d="M22 62c1-20 25-20 26 0" />
            </G>
          )}
          <Path d={PRINT[face]} stroke={colors.outline} />
        </G>
      </Svg>
    </View>
  );
}
