import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Holder } from '@/features/holders';
import { usePlanRenewal } from '@/features/plans';
import { openPaywall } from '@/features/subscription';
import { openPlace, openStayRule, openVisit, useAddDocument } from '@/features/visits';
import { markVisaFree, placeOf } from '@/features/visits/headless';
import { addDays } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { Icon, Text, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space, type Tone } from '@/shared/theme';

import { strings } from '../strings';
import type { Finding, NextStep, Trip, Verdict } from '../types';

const QUESTION_ICON = 'M8.5 8.5a3.5 3.5 0 1 1 5.2 3.1c-1.1.6-1.7 1.4-1.7 2.9M12 18.5v.1';

export const VERDICT_LOOKS: Record<Verdict, { tone: Tone; icon: string }> = {
  fine: { tone: 'valid', icon: icons.check },
  unchecked: { tone: 'textQuiet', icon: QUESTION_ICON },
  look: { tone: 'expiring', icon: icons.warning },
  stop: { tone: 'expired', icon: icons.close },
};

const DAYS_IN_HAND_BEFORE_TRIP = 14;

interface FindingLineProps {
  finding: Finding;
  holder: Holder;
  trip: Trip;
}

function StepButton({
  step,
  holder,
  trip,
}: { step: NextStep } & Omit<FindingLineProps, 'finding'>): ReactNode {
  const today = useToday();
  const planRenewal = usePlanRenewal();
  const addDocument = useAddDocument();
  const visaFree = useWrite(markVisaFree);
  const place = placeOf(trip.country);
  const inHandBy = addDays(trip.entryDate, -DAYS_IN_HAND_BEFORE_TRIP);

  function take(): void {
    switch (step.kind) {
      case 'renew':
        return planRenewal(step.documentId, inHandBy > today ? inHandBy : trip.entryDate);
      case 'edit':
        return router.push(`/document/${step.documentId}/edit`);
      case 'addPassport':
        return addDocument({ type: 'passport' }, holder);
      case 'markVisaFree':
        return visaFree.mutate({ holderId: holder.id, place });
      case 'setRule':
        return openStayRule(step.owner);
      case 'getPro':
        return openPaywall('stayRules');
      case 'openVisit':
        return openVisit(step.visitId);
      case 'seeDays':
        return openPlace(holder.id, place);
    }
  }

  return <TextButton icon={icons.forward} label={strings.steps[step.kind]} onPress={take} />;
}

export function FindingLine({
  finding: { verdict, reason, nextStep },
  ...about
}: FindingLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon {...VERDICT_LOOKS[verdict]} size={20} />
      <View style={styles.words}>
        <Text variant="label" tone={verdict === 'fine' ? 'textSecondary' : 'text'}>
          {reason}
        </Text>
        {nextStep && <StepButton step={nextStep} {...about} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
