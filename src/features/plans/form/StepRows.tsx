import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Tappable, Text, TickMark } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { StepInput, StepLine } from '../components/StepLine';
import { strings } from '../strings';
import type { Step } from '../types';

interface EditableStepProps {
  step: Step;
  /** Counted from 1. */
  position: number;
  isReadOnly: boolean;
  onChange(step: Step): void;
  onRemove(): void;
  onReturn?(): void;
}

export function EditableStep({
  step,
  position,
  isReadOnly,
  onChange,
  onRemove,
  onReturn,
}: EditableStepProps): ReactNode {
  return (
    <StepLine>
      <Tappable
        role="checkbox"
        aria-checked={step.done}
        aria-label={strings.stepDone(position)}
        disabled={isReadOnly}
        onPress={() => onChange({ ...step, done: !step.done })}
        style={styles.tick}
      >
        <TickMark isDone={step.done} />
      </Tappable>
      {isReadOnly ? (
        <Text tone="textQuiet" style={styles.text}>
          {step.text}
        </Text>
      ) : (
        <StepInput
          aria-label={strings.step(position)}
          placeholder={strings.step(position)}
          autoFocus={step.text === ''}
          value={step.text}
          onChangeText={(text) => onChange({ ...step, text })}
          onReturn={onReturn}
        />
      )}
      <IconButton
        icon={icons.close}
        label={strings.removeStep(position)}
        tone="textQuiet"
        size={16}
        onPress={onRemove}
      />
    </StepLine>
  );
}

interface MovableStepProps {
  text: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(places: -1 | 1): void;
}

/** Buttons and not a drag, so that a screen reader or a switch can reorder too. */
export function MovableStep({ text, canMoveUp, canMoveDown, onMove }: MovableStepProps): ReactNode {
  return (
    <StepLine>
      <Text style={styles.text}>{text}</Text>
      <IconButton
        icon={icons.up}
        label={strings.moveUp(text)}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={icons.down}
        label={strings.moveDown(text)}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </StepLine>
  );
}

const styles = StyleSheet.create({
  tick: { justifyContent: 'center' },
  text: { flex: 1, paddingVertical: space.sm },
});
