import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { Seal, SealLanding, Text } from '@/shared/components';
import { space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import type { TravellerCheck, TripContext } from '../types';
import { FindingLine, VERDICT_LOOKS } from './FindingLine';
import { SaveTripButton } from './SaveTripButton';

interface TravellerResultProps {
  name: string;
  check: TravellerCheck;
  context: TripContext;
  tilt: number;
}

export function TravellerResult({ name, check, context, tilt }: TravellerResultProps): ReactNode {
  const styles = useStyles();
  const look = VERDICT_LOOKS[check.verdict];
  const verdict = strings.verdicts[check.verdict];

  return (
    <View testID={`traveller-${name}`} style={styles.result}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text strong tone={look.tone}>
            {verdict}
          </Text>
        </View>
        <SealLanding>
          <Seal
            {...look}
            size={84}
            top={countryName(context.trip.destination)}
            bottom={verdict}
            tilt={tilt}
          />
        </SealLanding>
      </View>
      {check.findings.map((finding) => (
        <FindingLine key={finding.reason} finding={finding} trip={context.trip} />
      ))}
      {check.logOn && <SaveTripButton logOn={check.logOn} context={context} />}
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
