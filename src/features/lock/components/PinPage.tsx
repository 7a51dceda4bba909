import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/shared/components';

interface PinPageProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a keypad in its middle. */
export function PinPage({ children, ...screen }: PinPageProps): ReactNode {
  return (
    <Screen {...screen}>
      <View style={styles.middle}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
