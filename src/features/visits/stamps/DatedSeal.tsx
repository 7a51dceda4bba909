import type { ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { formatDate, type IsoDate, toDayNumber } from '@/lib/dates';
import { Seal, SEAL_FONT } from '@/shared/components';
import { type Tone, useColors } from '@/shared/theme';

interface DatedSealProps {
  date: IsoDate;
  drawing: string;
  tone: Tone;
  size: number;
  top?: string;
  bottom: string;
  /** Washes the seal with its ink, to stand out on the page. */
  isTinted?: boolean;
}

const TILTS = [-7, 4, -3, 7, -5, 2, 6];
// Along the ring, where the rubber took less ink.
const WORN_PATCHES = '7 3 2 31 1 4 14 2 3 58 4 2 1 43';

/** A rubber stamp with a drawing over its date. The date sets its tilt and its wear. */
export function DatedSeal({ date, drawing, isTinted, ...seal }: DatedSealProps): ReactNode {
  const colors = useColors();
  const ink = colors[seal.tone];
  const day = toDayNumber(date);
  return (
    <Seal {...seal} tilt={TILTS.at(day % TILTS.length)}>
      {isTinted && <Circle cx={50} cy={50} r={48} fill={ink} fillOpacity={0.13} />}
      <Path
        d={drawing}
        fill="none"
        stroke={ink}
        strokeWidth={1.15}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill={ink} fontFamily={SEAL_FONT} fontWeight="700" textAnchor="middle">
        <Text x={50} y={66} fontSize={9.5}>
          {formatDate(date, 'd MMM').toUpperCase()}
        </Text>
        <Text x={50} y={75} fontSize={7.5} letterSpacing={0.5}>
          {formatDate(date, 'yyyy')}
        </Text>
      </G>
      <Circle
        cx={50}
        cy={50}
        r={48.6}
        fill="none"
        stroke={colors.card}
        strokeOpacity={0.5}
        strokeWidth={2}
        strokeDasharray={WORN_PATCHES}
        strokeDashoffset={day % 300}
      />
    </Seal>
  );
}
