import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { size, space, textVariants, themedStyles, useColors } from '@/shared/theme';

import { LONGEST_STEP } from '../schema';

/** One ruled line of a checklist. */
export function StepLine({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().line}>{children}</View>;
}

interface StepInputProps extends TextInputProps {
  value: string;
  /** Runs on Return after some words, and the keyboard stays up for the next step. */
  onReturn?(): void;
}

/** A step's words, written straight on its line. */
export function StepInput({ onReturn, ...input }: StepInputProps): ReactNode {
  const goOn = input.value.trim() === '' ? undefined : onReturn;
  return (
    <TextInput
      maxLength={LONGEST_STEP}
      maxFontSizeMultiplier={2}
      submitBehavior={goOn ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={goOn}
      placeholderTextColor={useColors().textQuiet}
      {...input}
      style={useStyles().input}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
}));
