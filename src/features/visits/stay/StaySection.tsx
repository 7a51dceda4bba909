import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { Row, Section, Text } from '@/shared/components';
import { space } from '@/shared/theme';

import { stayStrings } from '../strings';
import { UsageChart } from './UsageChart';
import type { StayPanel } from '../utils/stayPanel';
import { chartWords } from '../utils/stayWords';
import { isShortStaySchengen } from '../utils/visas';

export function StaySection({
  visa,
  panel,
}: {
  visa: TravelDocument;
  panel: StayPanel;
}): ReactNode {
  return (
    <Section label={stayStrings.chartTitle} note={stayStrings.disclaimer} spaced>
      <UsageChart chart={panel.chart} maxDays={panel.rule.maxDays} />
      <View style={styles.words}>
        <Text variant="label" tone="textSecondary">
          {chartWords(panel)}
        </Text>
        <Row
          title={`${stayStrings.rule}: ${stayStrings.ruleInWords(panel.rule)}`}
          subtitle={isShortStaySchengen(visa) ? stayStrings.pooled(panel.visasPooled) : undefined}
          onPress={() => router.push(`/document/${visa.id}/stay-rule`)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm },
});
