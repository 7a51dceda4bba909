import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { Point } from '@/lib/textLines';
import { lightColors } from '@/shared/theme';

interface ZoneOutlineProps {
  corners: Point[];
  /** Otherwise the hint above the window says what is in the way. */
  isReadable: boolean;
}

/** Lies over the camera's view. A page is light in dark mode too, so it takes the light inks. */
export function ZoneOutline({ corners, isReadable }: ZoneOutlineProps): ReactNode {
  const ink = isReadable ? lightColors.valid : lightColors.expiring;
  return (
    <View aria-hidden testID="zone-outline" style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%">
        <Polygon
          points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={ink}
          fillOpacity={0.12}
          stroke={ink}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
