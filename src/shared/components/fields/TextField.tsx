import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps, useInputBox } from './Field';
import { monospace, textVariants, themedStyles, useColors } from '../../theme';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(text: string): void;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  caution,
  onChange,
  mono,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const field = { label, hint, error, caution };
  const box = useInputBox(field);
  return (
    <Field {...field}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? caution?.text}
        placeholderTextColor={colors.textQuiet}
        maxFontSizeMultiplier={2}
        onChangeText={onChange}
        {...input}
        style={[box, styles.input, mono && styles.mono, input.multiline && styles.multiline]}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  mono: { fontFamily: monospace },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
