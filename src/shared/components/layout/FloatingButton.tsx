import type { ReactNode } from 'react';
import { View } from 'react-native';

import { icons } from '../../icons';
import { radius, size, space, themedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  /** A quieter action, at the other side of the screen. */
  beside?: ReactNode;
}

/** A tab's main action. The list before it fades out above it, so that it covers nothing. */
export function FloatingButton({ label, onPress, beside }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={styles.beside}>{beside}</View>
      <Tappable onPress={() => onPress()} style={styles.button}>
        <Icon icon={icons.plus} tone="page" size={20} />
        <Text strong tone="page">
          {label}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: size.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.page,
    boxShadow: `0 -6px 8px ${colors.page}`,
  },
  beside: { flex: 1, alignItems: 'flex-start' },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: size.gutter,
    paddingRight: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 2px 6px rgba(10, 20, 20, 0.25)',
  },
}));
