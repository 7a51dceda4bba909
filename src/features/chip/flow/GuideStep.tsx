import type { ReactNode } from 'react';

import { Button, Row, Screen, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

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
      <StepHeading step={2} title={strings.guideTitle} />
      <PlacementGuide isMoving />
      <Section>
        <Row icon={icons.passport} title={strings.beforePlacing} />
        <Row icon={icons.chip} title={strings.placement[phoneAntenna()]} />
        <Row icon={icons.clock} title={strings.afterPlacing} />
      </Section>
    </Screen>
  );
}
