import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type StoredQuery, usePhoneChange, useStored } from '@/lib/queries';
import { Button, showToast, Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import { useSafeguards } from '../hooks/useSafeguards';
import { closeFirstStep, isFirstStepClosed } from '../services/firstStep';
import { strings } from '../strings';
import { ProtectionSeal } from './ProtectionSeal';
import { SafeguardRow } from './SafeguardRow';

const isClosedQuery: StoredQuery<boolean> = {
  key: ['protection', 'firstStep'],
  load: ({ secrets }) => isFirstStepClosed.read(secrets),
};

function OpenStep(): ReactNode {
  const styles = useStyles();
  const safeguards = useSafeguards()?.first;
  const isComplete = safeguards?.every(({ isInPlace }) => isInPlace) ?? false;
  const close = usePhoneChange(closeFirstStep, {
    onSuccess() {
      if (!isComplete) showToast(strings.skipped);
    },
  });
  if (!safeguards) return null;

  return (
    <View style={styles.card}>
      <View style={styles.lead}>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {isComplete ? strings.stepDoneTitle : strings.stepTitle}
          </Text>
          <Text variant="label" tone="textSecondary">
            {isComplete ? strings.stepDoneMessage : strings.stepMessage}
          </Text>
        </View>
        <ProtectionSeal isComplete={isComplete} size={72} />
      </View>
      {safeguards.map((safeguard) => (
        <SafeguardRow key={safeguard.title} safeguard={safeguard} />
      ))}
      <Button
        label={isComplete ? strings.finish : strings.skip}
        variant="quiet"
        onPress={close.mutate}
      />
    </View>
  );
}

/** Offers the safeguards on the page of the first saved document, until the user closes it. */
export function FirstStep(): ReactNode {
  const { data: isClosed = true } = useStored(isClosedQuery);
  return !isClosed && <OpenStep />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.sm },
  words: { flex: 1, gap: 2 },
}));
