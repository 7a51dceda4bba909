import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { limitOf, openPaywall, useIsPro } from '@/features/subscription';
import { useServices } from '@/lib/ServicesContext';
import { Section, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { Step } from '../types';
import { EditableStep, MovableStep } from './StepRows';
import { usePlanField } from './usePlanField';

const REORDER_ICON = 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5';

function withStepAt(steps: Step[], index: number, step: Step): Step[] {
  const others = steps.filter(({ id }) => id !== step.id);
  return [...others.slice(0, index), step, ...others.slice(index)];
}

export function StepsField(): ReactNode {
  const { random } = useServices();
  const { value: steps, onChange } = usePlanField('steps');
  const limit = limitOf('planSteps', useIsPro());
  const editableCount = Math.min(steps.length, limit);
  const [isReordering, setIsReordering] = useState(false);

  function add(): void {
    if (steps.length >= limit) openPaywall('planSteps');
    else onChange([...steps, { id: random.id(), text: '', done: false }]);
  }

  function moveTo(index: number, step: Step): void {
    onChange(withStepAt(steps, index, step));
    AccessibilityInfo.announceForAccessibility(strings.moved(index + 1, steps.length));
  }

  return (
    <Section label={strings.steps} note={steps.length > limit ? strings.stepsPastCap : undefined}>
      {steps.map((step, index) =>
        isReordering ? (
          <MovableStep
            key={step.id}
            text={step.text || strings.step(index + 1)}
            canMoveUp={index > 0 && index < editableCount}
            canMoveDown={index < editableCount - 1}
            onMove={(places) => moveTo(index + places, step)}
          />
        ) : (
          <EditableStep
            key={step.id}
            step={step}
            position={index + 1}
            isReadOnly={index >= editableCount}
            onChange={(changed) => onChange(withStepAt(steps, index, changed))}
            onRemove={() => onChange(steps.filter(({ id }) => id !== step.id))}
            onReturn={step === steps.at(-1) && steps.length < limit ? add : undefined}
          />
        ),
      )}
      <View style={styles.buttons}>
        {!isReordering && <TextButton icon={icons.plus} label={strings.addStep} onPress={add} />}
        {steps.length > 1 && (
          <TextButton
            icon={isReordering ? icons.check : REORDER_ICON}
            label={isReordering ? strings.stopReordering : strings.reorder}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: space.xs },
});
