import type { ReactNode } from 'react';

import { Button, Screen } from '@/shared/components';

import { strings } from '../strings';
import { phoneAntenna } from './antenna';
import { PlacementGuide } from './PlacementGuide';
import { StepHeading } from './StepHeading';

export function GuideStep({ onBack, onStart }: { onBack(): void; onStart(): void }): ReactNode {
  return (
    <Screen
      title={strings.title}
      onBack={onBack}
      footer={<Button label={strings.start} onPress={onStart} />}
    >
      <StepHeading
        step={2}
        title={strings.guideTitle}
        message={strings.placement[phoneAntenna()]}
      />
      <PlacementGuide isMoving />
    </Screen>
  );
}
