import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlanRenewal } from '@/features/plans';
import { openVisits } from '@/features/visits';
import { addDays } from '@/lib/dates';
import { Icon, Text, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space, type Tone } from '@/shared/theme';

import { strings } from '../strings';
import type { Finding, NextStep, Trip, Verdict } from '../types';

export const VERDICT_LOOKS: Record<Verdict, { tone: Tone; icon: string }> = {
  fine: { tone: 'valid', icon: icons.check },
  look: { tone: 'expiring', icon: icons.warning },
  stop: { tone: 'expired', icon: icons.close },
};

const DAYS_IN_HAND_BEFORE_TRIP = 14;

export function FindingLine({ finding, trip }: { finding: Finding; trip: Trip }): ReactNode {
  const today = useToday();
  const planRenewal = usePlanRenewal();
  const { verdict, reason, nextStep } = finding;

  function take({ kind, document }: NextStep): void {
    const inHandBy = addDays(trip.entryDate, -DAYS_IN_HAND_BEFORE_TRIP);
    if (kind === 'renew') planRenewal(document.id, inHandBy > today ? inHandBy : trip.entryDate);
    if (kind === 'edit') router.push(`/document/${document.id}/edit`);
    if (kind === 'visits') openVisits(document);
  }

  return (
    <View style={styles.line}>
      <Icon {...VERDICT_LOOKS[verdict]} size={20} />
      <View style={styles.words}>
        <Text variant="label" tone={verdict === 'fine' ? 'textSecondary' : 'text'}>
          {reason}
        </Text>
        {nextStep && (
          <TextButton label={strings.steps[nextStep.kind]} onPress={() => take(nextStep)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
