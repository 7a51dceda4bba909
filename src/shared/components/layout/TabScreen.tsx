import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { size, space } from '../../theme';
import { Text } from '../basics/Text';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** They run from edge to edge, and bring their own scrolling. */
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.sm,
    paddingHorizontal: size.gutter,
  },
  title: { flexShrink: 1 },
});
