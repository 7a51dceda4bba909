import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRoom, openPaywall, useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import {
  Icon,
  Section,
  Tappable,
  Text,
  TextButton,
  TICK_SIZE,
  TickMark,
} from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import { StepInput, StepLine } from '../components/StepLine';
import { addStep, tickStep } from '../services/planStorage';
import { strings } from '../strings';
import type { FullPlan, Step } from '../types';
import { progressOf } from '../utils/planStatus';

interface StepRowProps {
  planId: string;
  step: Step;
  isReadOnly: boolean;
}

function StepRow({ planId, step, isReadOnly }: StepRowProps): ReactNode {
  const { system } = useServices();
  const tick = useWrite((services, done: boolean) => tickStep(services, planId, step.id, done));
  // The tick shows at once, and goes back if it cannot be saved.
  const isDone = tick.isPending ? tick.variables : step.done;

  function toggle(): void {
    if (isReadOnly) return openPaywall('readOnly');
    system.hapticTap();
    tick.mutate(!isDone);
  }

  return (
    <StepLine>
      <Tappable role="checkbox" aria-checked={isDone} onPress={toggle} style={styles.step}>
        <TickMark isDone={isDone} />
        <Text tone={isDone ? 'textQuiet' : 'text'} style={[styles.text, isDone && styles.struck]}>
          {step.text}
        </Text>
        {isReadOnly && <Icon icon={icons.lock} tone="outline" size={16} />}
      </Tappable>
    </StepLine>
  );
}

function NewStepRow({ plan }: { plan: FullPlan }): ReactNode {
  const isPro = useIsPro();
  const [text, setText] = useState('');
  const add = useWrite((services, added: string) => addStep(services, plan.id, added));
  const hasText = text.trim() !== '';
  useLeaveGuard(hasText);

  function submit(): void {
    if (!hasRoom('planSteps', plan.steps.length, isPro)) return openPaywall('planSteps');
    // Cleared at once, so that the next step can be typed while this one is saved.
    setText('');
    add.mutate(text, { onError: () => setText(text) });
  }

  return (
    <StepLine>
      <View style={styles.plus}>
        <Icon icon={icons.plus} tone="textQuiet" size={TICK_SIZE} />
      </View>
      <StepInput
        aria-label={strings.addStep}
        placeholder={strings.addStep}
        value={text}
        onChangeText={setText}
        onReturn={submit}
      />
      {hasText && <TextButton label={strings.add} onPress={submit} />}
    </StepLine>
  );
}

export function Checklist({ plan }: { plan: FullPlan }): ReactNode {
  const limit = plan.stepLimit ?? Infinity;
  const { steps, isReadOnly } = plan;
  if (steps.length === 0 && isReadOnly) return null;

  return (
    <Section
      label={steps.length === 0 ? strings.steps : progressOf(steps).label}
      note={steps.length > limit && !isReadOnly ? strings.stepsPastCap : undefined}
    >
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          planId={plan.id}
          step={step}
          isReadOnly={isReadOnly || index >= limit}
        />
      ))}
      {!isReadOnly && <NewStepRow plan={plan} />}
    </Section>
  );
}

const TICK_GAP = 12;

const styles = StyleSheet.create({
  step: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TICK_GAP,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  plus: { marginRight: TICK_GAP },
});
