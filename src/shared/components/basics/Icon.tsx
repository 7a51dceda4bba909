import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Tone, useColors } from '../../theme';

interface IconProps {
  /** One of `icons`, or another path on the same grid. */
  icon: string;
  size?: number;
  tone?: Tone;
  /** For a ground that does not follow the theme, such as the camera's view. */
  color?: string;
}

export function Icon({ icon, size = 22, tone = 'text', color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={icon}
          fill="none"
          stroke={color ?? colors[tone]}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
