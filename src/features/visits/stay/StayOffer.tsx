import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { TravelDocument } from '@/features/documents';
import { openPaywall, ProBadge, useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { Button, Text } from '@/shared/components';
import { radius, space, themedStyles, useColors } from '@/shared/theme';

import { saveStayRule } from '../services/stayRuleStorage';
import { stayStrings } from '../strings';
import { SCHENGEN_LIMIT } from '../utils/stayUsage';
import { isShortStaySchengen } from '../utils/visas';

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

function RuleButtons({ visa }: { visa: TravelDocument }): ReactNode {
  const save = useWrite(saveStayRule);
  const openEditor = (): void => router.push(`/document/${visa.id}/stay-rule`);
  if (!isShortStaySchengen(visa)) {
    return <Button variant="outline" label={stayStrings.setRule} onPress={openEditor} />;
  }

  const preset = { ...SCHENGEN_LIMIT, documentId: visa.id, validFrom: null, validTo: null };
  return (
    <View>
      <Button
        variant="outline"
        label={stayStrings.useSchengenRule}
        isBusy={save.isPending}
        onPress={() => save.mutate(preset)}
      />
      <Button variant="quiet" label={stayStrings.setOtherRule} onPress={openEditor} />
    </View>
  );
}

/** In place of the panel: what it offers, and the way to a rule or to Pro. */
export function StayOffer({ visa }: { visa: TravelDocument }): ReactNode {
  const styles = useStyles();
  const isPro = useIsPro();
  return (
    <View style={styles.offer}>
      <View style={styles.top}>
        <ChartSketch />
        {!isPro && <ProBadge />}
      </View>
      <View>
        <Text role="heading" variant="heading">
          {stayStrings.offerTitle}
        </Text>
        <Text variant="label" tone="textSecondary">
          {stayStrings.offerMessage}
        </Text>
      </View>
      {isPro ? (
        <RuleButtons visa={visa} />
      ) : (
        <Button
          variant="outline"
          label={stayStrings.seePro}
          onPress={() => openPaywall('stayRules')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { gap: 12, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.well },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
}));
