import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import type { Tone } from '../../theme';

interface IconButtonProps {
  icon: string;
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
  /** Takes quick taps in a row. */
  repeats?: boolean;
}

export function IconButton({
  label,
  onPress,
  disabled,
  repeats,
  ...icon
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeats={repeats}
      style={styles.button}
    >
      <Icon {...icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
