import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import { useColors } from '@/shared/theme';

const CHEVRONS = Array.from({ length: 10 }, (_, index) => `M${36 + index * 8} 133l-4 3 4 3`).join(
  '',
);

/** An open passport with its first stamp. */
export function OpenPassportArt(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={250} height={180} viewBox="0 0 250 180">
        <G stroke={colors.text} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
          <Rect x={10} y={22} width={230} height={142} rx={12} fill={colors.well} />
          <Path
            d="M125 22c-24-10-66-10-98-8a9 9 0 0 0-9 9v122a8 8 0 0 0 9 8c32-2 74-2 98 7z"
            fill={colors.card}
          />
          <Path
            d="M125 22c24-10 66-10 98-8a9 9 0 0 1 9 9v122a8 8 0 0 1-9 8c-32-2-74-2-98 7z"
            fill={colors.card}
          />
          <Rect x={32} y={36} width={38} height={46} rx={5} fill={colors.well} />
          <Circle cx={51} cy={54} r={7.5} fill="none" />
          <Path d="M38 82c1-20 25-20 26 0" fill="none" />
          <Path
            d={`M80 44h28M80 58h20M80 72h25M32 98h76M32 112h48${CHEVRONS}`}
            stroke={colors.outline}
            fill="none"
          />
        </G>
      </Svg>
      <View style={styles.seal}>
        <Seal
          tone="valid"
          size={88}
          top="Stampfold"
          bottom="Kept safe"
          icon={icons.check}
          tilt={-8}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { position: 'absolute', top: 40, left: 135 },
});
