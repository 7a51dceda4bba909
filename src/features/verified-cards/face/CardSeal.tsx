import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-svg';

import { formatInstant } from '@/lib/dates';
import { Seal, SEAL_FONT } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius } from '@/shared/theme';

import { strings } from '../strings';
import type { OpenCard } from '../types';
import { usePrint } from './print';

const SIZE = 92;

const DATE_LINES = [
  { pattern: 'd MMM', y: 43, fontSize: 12 },
  { pattern: 'yyyy', y: 56, fontSize: 12 },
  { pattern: 'HH:mm', y: 69, fontSize: 10 },
];

/** The time of the read, as a date stamp. A void card is stamped void in its place. */
export function CardSeal({ card }: { card: OpenCard }): ReactNode {
  const { paper, unit } = usePrint();
  const { readAt } = card.facts;
  const stamp = { tone: 'verified', color: paper.accent, size: SIZE * unit, tilt: -8 } as const;

  return (
    <View style={{ borderRadius: radius.round, backgroundColor: paper.ground }}>
      {card.voidReason ? (
        <Seal {...stamp} top={strings.void} bottom={strings.void} icon={icons.close} />
      ) : (
        <Seal
          {...stamp}
          top={strings.face.verified}
          bottom={strings.face.brand}
          label={strings.face.verifiedAt(formatInstant(readAt))}
        >
          {DATE_LINES.map(({ pattern, ...line }) => (
            <Text
              key={pattern}
              {...line}
              x={50}
              fill={paper.accent}
              fontFamily={SEAL_FONT}
              fontWeight="700"
              textAnchor="middle"
            >
              {formatInstant(readAt, pattern).toUpperCase()}
            </Text>
          ))}
        </Seal>
      )}
    </View>
  );
}
