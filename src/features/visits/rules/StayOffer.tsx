import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { openPaywall, ProBadge } from '@/features/subscription';
import { Button, Text } from '@/shared/components';
import { radius, space, themedStyles, useColors } from '@/shared/theme';

import { ruleStrings } from '../strings';

function ChartSketch(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={56} height={36}>
        <G fill="none" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M1 3h54" stroke={colors.expired} strokeDasharray="1 4" />
          <Path d="M1 33h7l6-8h8l6-8" stroke={colors.text} />
          <Path d="M28 17h7l6-8h6l8 10" stroke={colors.planned} strokeDasharray="3 3.5" />
        </G>
        <Circle cx={28} cy={17} r={3} fill={colors.text} />
      </Svg>
    </View>
  );
}

/** On Free, in place of the count: what it offers, and the way to Pro. */
export function StayOffer(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.offer}>
      <View style={styles.top}>
        <ChartSketch />
        <ProBadge />
      </View>
      <View>
        <Text role="heading" variant="heading">
          {ruleStrings.offerTitle}
        </Text>
        <Text variant="label" tone="textSecondary">
          {ruleStrings.offerMessage}
        </Text>
      </View>
      <Button
        variant="outline"
        label={ruleStrings.seePro}
        onPress={() => openPaywall('stayRules')}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { gap: 12, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.well },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
