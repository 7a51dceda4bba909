import { memo, type ReactNode, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { drawGuilloche } from './guilloche';
import { CARD, PORTRAIT, usePrint } from './print';

const RIBBON_Y = 491;

/** How much paper covers the outer rings, from the card's top down, so that the words stay clear. */
const VEIL = [
  { y: 0, opacity: 0.9 },
  { y: 36, opacity: 0.85 },
  { y: 80, opacity: 0 },
  { y: 230, opacity: 0 },
  { y: 295, opacity: 0.8 },
  { y: 360, opacity: 1 },
];

/** The security print, which fills the card behind its words. */
export const CardPattern = memo(function CardPattern({ hash }: { hash: string }): ReactNode {
  const { paper } = usePrint();
  const veilId = useId();
  const { width, height } = CARD;
  const pattern = useMemo(() => drawGuilloche(hash, width), [hash, width]);
  const [first, second] = paper.threads;
  const aroundPortrait = `translate(${width / 2} ${PORTRAIT.centreY})`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" preserveAspectRatio="none" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient id={veilId} x1="0" y1="0" x2="0" y2="1">
            {VEIL.map(({ y, opacity }) => (
              <Stop key={y} offset={y / height} stopColor={paper.ground} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <G transform={aroundPortrait} fill="none" strokeWidth={0.4}>
          <Path d={pattern.halo} stroke={first} strokeOpacity={0.3} />
          <Path d={pattern.lace} stroke={second} strokeOpacity={0.7} />
        </G>
        <Rect width={width} height={height} fill={`url(#${veilId})`} />
        <G transform={aroundPortrait} fill="none" strokeWidth={0.4}>
          <Path d={pattern.petals} stroke={first} strokeOpacity={0.9} />
          <Path d={pattern.collar} stroke={second} />
          <Ellipse
            rx={PORTRAIT.width / 2 + 2.5}
            ry={PORTRAIT.height / 2 + 2.5}
            stroke={first}
            strokeWidth={0.9}
          />
        </G>
        <Path
          d={pattern.ribbon}
          transform={`translate(0 ${RIBBON_Y})`}
          fill="none"
          stroke={first}
          strokeOpacity={0.75}
          strokeWidth={0.4}
        />
        <Rect
          width={width}
          height={height}
          rx={CARD.corner}
          fill="none"
          stroke={paper.edge}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
});
