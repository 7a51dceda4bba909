import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Screen, Text } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { space } from '@/shared/theme';

import type { ChipProgress } from '../reader/types';
import { strings } from '../strings';
import { PlacementGuide } from './PlacementGuide';
import { StepHeading } from './StepHeading';

interface ReadingStepProps {
  progress: ChipProgress;
  onCancel(): void;
}

/** The progress comes first, because iOS's scanning sheet covers the lower half of the screen. */
export function ReadingStep({
  progress: { stage, fraction },
  onCancel,
}: ReadingStepProps): ReactNode {
  useAnnouncement(strings.stages[stage]);

  return (
    <Screen
      title={strings.title}
      onBack={onCancel}
      footer={<Button label={strings.cancel} variant="outline" onPress={onCancel} />}
    >
      <StepHeading
        step={3}
        title={stage === 'searching' ? strings.searchingTitle : strings.readingTitle}
      />
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={strings.progress} tone="verified" />
        <View style={styles.words}>
          <Text tone="textSecondary" style={styles.stage}>
            {strings.stages[stage]}
          </Text>
          <Text strong tabular tone="verified">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
      </View>
      <PlacementGuide isMoving={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  words: { flexDirection: 'row', gap: space.md },
  stage: { flex: 1 },
});
