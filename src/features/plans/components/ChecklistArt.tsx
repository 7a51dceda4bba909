import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, themedStyles, useColors } from '@/shared/theme';

/** A clipboard with two of its three steps ticked, and a stamp on its corner. */
export function ChecklistArt(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={210} height={180} viewBox="0 0 210 180">
        <G stroke={colors.text} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
          <Rect x={28} y={14} width={130} height={158} rx={12} fill={colors.well} />
          <Rect x={37} y={25} width={112} height={138} rx={6} fill={colors.card} />
          <Rect x={69} y={6} width={48} height={25} rx={7} fill={colors.well} />
          {[60, 92, 124].map((y) => (
            <Circle key={y} cx={59} cy={y} r={9} fill="none" />
          ))}
          <Path d="M85 16h16M55 60l3 3 5-6M55 92l3 3 5-6" fill="none" />
          <Path d="M78 60h54M78 92h38M78 124h26" stroke={colors.outline} />
        </G>
      </Svg>
      <View style={styles.seal}>
        <Seal tone="planned" size={88} top="In good" bottom="time" icon={icons.renew} tilt={8} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  seal: {
    position: 'absolute',
    right: 4,
    bottom: 0,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
}));
