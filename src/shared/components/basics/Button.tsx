import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, themedStyles, type Tone, useColors } from '../../theme';

const INKS = {
  primary: 'page',
  destructive: 'page',
  outline: 'text',
  quiet: 'textSecondary',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one primary button. */
  variant?: keyof typeof INKS;
  icon?: string;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon !== undefined && !isBusy && <Icon icon={icon} tone={ink} size={20} />}
      <Text strong centered tone={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.text },
  destructive: { backgroundColor: colors.expired },
  outline: { borderWidth: 1, borderColor: colors.outline },
  quiet: { minHeight: size.touch },
}));
