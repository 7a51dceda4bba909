import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type Tone, useColors } from '@/shared/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  icon: string;
  tone: Tone;
}

const RADIUS = 24;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A small seal whose outer ring is inked as far as the steps are done. */
export function ProgressRing({ fraction, icon, tone }: ProgressRingProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={52} height={52} viewBox="0 0 52 52">
        <G fill="none" stroke={colors[tone]} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={26} cy={26} r={RADIUS} stroke={colors.divider} strokeWidth={2.5} />
          {fraction > 0 && (
            <Circle
              cx={26}
              cy={26}
              r={RADIUS}
              strokeWidth={2.5}
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform="rotate(-90 26 26)"
            />
          )}
          <Circle cx={26} cy={26} r={19} strokeWidth={0.8} strokeDasharray="1.6 3.17" />
          <Path d={icon} transform="translate(15.2 15.2) scale(0.9)" strokeWidth={1.6} />
        </G>
      </Svg>
    </View>
  );
}
