import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps, useInputBox } from './Field';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

interface PickerFieldProps extends FieldProps {
  /** The chosen value in words, or null while there is none. */
  text: string | null;
  icon: string;
  placeholder?: string;
  onPress(): void;
  /** Leave it out where a value is required. */
  onClear?(): void;
}

/** A field whose value is chosen somewhere else, such as in a sheet. */
export function PickerField({
  text,
  icon,
  placeholder = strings.notSet,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const box = useInputBox(field);
  return (
    <Field {...field}>
      <View style={[box, styles.box]}>
        <Tappable
          aria-label={`${field.label}, ${text ?? placeholder}`}
          onPress={() => onPress()}
          style={styles.value}
        >
          <Icon icon={icon} tone="textQuiet" size={20} />
          <Text tone={text === null ? 'textQuiet' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
        </Tappable>
        {text !== null && onClear && (
          <IconButton
            icon={icons.close}
            label={strings.clear(field.label)}
            tone="textQuiet"
            size={16}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
