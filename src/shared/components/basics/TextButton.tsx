import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { Tone } from '../../theme';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** Says more to a screen reader, where the label leans on what is beside it. */
  spokenLabel?: string;
  icon?: string;
  tone?: Tone;
  disabled?: boolean;
}

/** A small action in a header, a notice or a row. */
export function TextButton({
  label,
  onPress,
  spokenLabel,
  icon,
  tone = 'text',
  disabled,
}: TextButtonProps): ReactNode {
  return (
    <Tappable
      onPress={() => onPress()}
      aria-label={spokenLabel}
      disabled={disabled}
      style={styles.button}
    >
      {icon !== undefined && <Icon icon={icon} tone={tone} size={20} />}
      <Text variant="label" strong tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
