import { type ReactNode, useId } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Text, TextPath } from 'react-native-svg';

import { type Tone, useColors } from '../../theme';

interface SealProps {
  tone: Tone;
  size: number;
  /** Words on the upper and the lower arc. */
  top?: string;
  bottom?: string;
  icon?: string;
  /** Degrees, up to 8 either way. */
  tilt?: number;
  /** What a screen reader says. Without it the seal is decoration. */
  label?: string;
  /** For a ground that does not follow the theme. */
  color?: string;
  /** SVG for the middle, on a grid of 100. It has a radius of 29 around the centre. */
  children?: ReactNode;
}

export const SEAL_FONT: string = Platform.select({ ios: 'System', default: 'sans-serif' });

const LARGEST_LETTER = 9;
// What fits on an arc, as letters times their size.
const ARC_ROOM = 112;

function ArcText({ arc, words, ink }: { arc: string; words: string; ink: string }): ReactNode {
  const fontSize = Math.min(LARGEST_LETTER, ARC_ROOM / words.length);
  return (
    <Text
      fill={ink}
      fontFamily={SEAL_FONT}
      fontSize={fontSize}
      fontWeight="700"
      letterSpacing={fontSize / 8}
      textAnchor="middle"
    >
      <TextPath href={`#${arc}`} startOffset="50%">
        {words.toUpperCase()}
      </TextPath>
    </Text>
  );
}

/** A round rubber stamp. */
export function Seal({
  tone,
  size,
  top,
  bottom,
  icon,
  tilt = -6,
  label,
  color,
  children,
}: SealProps): ReactNode {
  const colors = useColors();
  const ink = color ?? colors[tone];
  const id = useId();
  const accessibility = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibility} style={{ width: size, transform: [{ rotate: `${tilt}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <Path id={`${id}top`} d="M14 50a36 36 0 0 1 72 0" />
          <Path id={`${id}bottom`} d="M8 50a42 42 0 0 0 84 0" />
        </Defs>
        <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={50} cy={50} r={48} strokeWidth={2} />
          <Circle cx={50} cy={50} r={31} strokeWidth={0.9} strokeDasharray="2 2.87" />
          {icon !== undefined && (
            <Path d={icon} transform="translate(32 32) scale(1.5)" strokeWidth={1.3} />
          )}
        </G>
        <Circle cx={10.5} cy={50} r={1.3} fill={ink} />
        <Circle cx={89.5} cy={50} r={1.3} fill={ink} />
        {top !== undefined && <ArcText arc={`${id}top`} words={top} ink={ink} />}
        {bottom !== undefined && <ArcText arc={`${id}bottom`} words={bottom} ink={ink} />}
        {children}
      </Svg>
    </View>
  );
}
