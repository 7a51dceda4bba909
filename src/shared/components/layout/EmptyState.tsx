import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { space } from '../../theme';
import { Text } from '../basics/Text';

interface EmptyStateProps {
  /** A drawing or a seal. */
  art: ReactNode;
  title: string;
  message: string;
  /** What to do next, as Buttons. */
  children?: ReactNode;
}

/** The middle of a screen that has one thing to say. */
export function EmptyState({ art, title, message, children }: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.state, isShortScreen && styles.compact]}>
      {art}
      <View style={styles.block}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text variant="label" tone="textSecondary" centered>
          {message}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.lg,
  },
  compact: { gap: space.md, paddingVertical: space.xs },
  block: { width: '100%', maxWidth: 320, gap: space.sm },
});
