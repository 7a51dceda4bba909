import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { icons } from '@/shared/icons';
import { useColors } from '@/shared/theme';

import type { Antenna } from './antenna';

export const PASSPORT = { width: 188, height: 252, chipX: 122, chipY: 178 };
export const PHONE = { width: 92, height: 184, antennaY: { top: 22, middle: 92 } };

/** A passport that lies open at its photo page. */
export function PassportArt(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={PASSPORT.width} height={PASSPORT.height}>
      <Rect width={188} height={252} rx={14} fill={colors.outline} />
      <Rect x={4} y={4} width={180} height={244} rx={10.5} fill={colors.card} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={1.4}>
        <Path d="M4 126h180" stroke={colors.outline} />
        <G stroke={colors.expiring} opacity={0.55}>
          <Circle cx={54} cy={58} r={28} />
          <Circle cx={54} cy={58} r={20} strokeDasharray="2 4" />
          <Path d={icons.globe} transform="translate(42 46)" />
        </G>
        <G stroke={colors.valid} opacity={0.55} transform="rotate(8 132 72)">
          <Rect x={102} y={52} width={60} height={40} rx={7} />
          <Path d="M114 66h36M120 78h24" />
        </G>
        <Rect x={16} y={142} width={48} height={62} rx={5} fill={colors.well} />
        <G stroke={colors.outline}>
          <Circle cx={40} cy={167} r={10} />
          <Path d="M23 203c1-25 33-25 34 0" />
          <Path d="M17 222h155M17 233h155" strokeWidth={2.4} strokeDasharray="2 5" />
        </G>
        <Path
          d="M78 149h72M78 165h92M78 181h54M78 197h80"
          stroke={colors.divider}
          strokeWidth={4}
        />
      </G>
    </Svg>
  );
}

/** A phone from above, a little see-through so that the page shows beneath it. */
export function PhoneArt({ antenna }: { antenna: Antenna }): ReactNode {
  const colors = useColors();
  const y = PHONE.antennaY[antenna];
  return (
    <Svg width={PHONE.width} height={PHONE.height}>
      <Rect
        x={2}
        y={2}
        width={88}
        height={180}
        rx={antenna === 'top' ? 19 : 13}
        fill={colors.well}
        fillOpacity={0.88}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Circle cx={46} cy={13} r={2.5} fill={colors.text} />
      <Path d="M33 172h26" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={46} cy={y} r={17} fill={colors.verified} />
      <Path
        d={icons.chip}
        transform={`translate(34 ${y - 12})`}
        fill="none"
        stroke={colors.page}
        strokeWidth={1.6}
      />
    </Svg>
  );
}
