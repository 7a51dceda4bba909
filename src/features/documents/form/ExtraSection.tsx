import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton, Section, TextButton, TextField } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';

interface ExtraInputProps {
  name: `extra.${number}.${'name' | 'value'}`;
  label: string;
  placeholder?: string;
}

function ExtraInput({ name, ...input }: ExtraInputProps): ReactNode {
  const { field, fieldState } = useController<DocumentFormValues, typeof name>({ name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ExtraSection(): ReactNode {
  const { fields, append, remove } = useFieldArray<DocumentFormValues, 'extra'>({ name: 'extra' });

  return (
    <Section label={strings.sections.extra} spaced={fields.length > 0}>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.inputs}>
            <ExtraInput
              name={`extra.${index}.name`}
              label={strings.extraName}
              placeholder={strings.extraNameHint}
            />
            <ExtraInput name={`extra.${index}.value`} label={strings.extraValue} />
          </View>
          <IconButton
            icon={icons.trash}
            label={strings.removeExtra(index + 1)}
            tone="textQuiet"
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <TextButton
        icon={icons.plus}
        label={strings.addExtra}
        onPress={() => append({ name: '', value: '' })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  inputs: { flex: 1, gap: space.sm },
});
