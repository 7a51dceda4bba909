import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { Seal, SealLanding, Text } from '@/shared/components';
import { space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import type { Trip, TripCheck } from '../types';
import { FindingLine, VERDICT_LOOKS } from './FindingLine';

interface TravellerResultProps {
  check: TripCheck;
  trip: Trip;
  tilt: number;
}

export function TravellerResult({ check, trip, tilt }: TravellerResultProps): ReactNode {
  const styles = useStyles();
  const { holder } = check.traveller;
  const look = VERDICT_LOOKS[check.verdict];
  const verdict = strings.verdicts[check.verdict];

  return (
    <View testID={`traveller-${holder.name}`} style={styles.result}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {holder.name}
          </Text>
          <Text strong tone={look.tone}>
            {verdict}
          </Text>
        </View>
        <SealLanding>
          <Seal {...look} size={84} top={countryName(trip.country)} bottom={verdict} tilt={tilt} />
        </SealLanding>
      </View>
      {check.findings.map((finding) => (
        <FindingLine key={finding.reason} finding={finding} holder={holder} trip={trip} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  result: {
    gap: space.sm,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
