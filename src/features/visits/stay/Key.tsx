import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';

/** Says what the marks of a drawing mean. A screen reader gets that from the drawing's own label. */
export function Key({ items }: { items: { mark: ReactNode; label: string }[] }): ReactNode {
  return (
    <View aria-hidden style={styles.key}>
      {items.map(({ mark, label }) => (
        <View key={label} style={styles.item}>
          {mark}
          <Text variant="caption" tone="textQuiet">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 2,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
