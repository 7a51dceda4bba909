import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { radius, space, themedStyles, useColors } from '@/shared/theme';

export const PAGE_PADDING = 6;

const TILE = { width: 96, height: 24 };
const BRAID = [22, 12, -12, -22].map((swing) => `M0 12q24 ${swing} 48 0t48 0`).join('');

/** Paper with the fine braided lines of a passport's pages. */
export function PassportPage({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const id = useId();
  return (
    <View style={styles.page}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={id} patternUnits="userSpaceOnUse" {...TILE}>
              <Path
                d={BRAID}
                fill="none"
                stroke={colors.divider}
                strokeOpacity={0.4}
                strokeWidth={0.6}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: space.md,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
