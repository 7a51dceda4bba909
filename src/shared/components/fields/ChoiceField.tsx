import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Chip, ChipGroup } from '../basics/Chip';

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  /** Each value's label, in the order shown. */
  options: Record<Value, string>;
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
  /** Lets a second tap undo the choice. */
  onClear?(): void;
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <ChipGroup>
          {(Object.keys(options) as Value[]).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={options[option]}
              isSelected={option === value}
              onPress={() => (option === value && onClear ? onClear() : onChange(option))}
            />
          ))}
        </ChipGroup>
      </View>
    </Field>
  );
}
