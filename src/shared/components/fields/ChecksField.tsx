import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { Chip, ChipGroup } from '../basics/Chip';

interface ChecksFieldProps<Value extends string> extends FieldProps {
  /** Each value's label, in the order shown. */
  options: Partial<Record<Value, string>>;
  value: Value[];
  /** Gets the chosen values in the order shown. */
  onChange(value: Value[]): void;
}

/** Any number of several choices. */
export function ChecksField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChecksFieldProps<Value>): ReactNode {
  const choices = Object.entries(options) as [Value, string][];

  function toggle(toggled: Value): void {
    const all = choices.map(([option]) => option);
    onChange(
      all.filter((option) =>
        option === toggled ? !value.includes(option) : value.includes(option),
      ),
    );
  }

  return (
    <Field {...field}>
      <ChipGroup>
        {choices.map(([option, label]) => (
          <Chip
            key={option}
            label={label}
            isSelected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
