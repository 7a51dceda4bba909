import type { ReactNode } from 'react';

import { icons } from '../../icons';
import { radius, size, space, themedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

/** The room that a list leaves at its end, so that the button covers nothing. */
export const FLOATING_BUTTON_CLEARANCE = size.row + space.xl;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable onPress={() => onPress()} style={styles.button}>
      <Icon icon={icons.plus} tone="page" size={20} />
      <Text strong tone="page">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: size.gutter,
    bottom: space.md,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: size.gutter,
    paddingRight: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 4px 14px rgba(10, 20, 20, 0.25)',
  },
}));
