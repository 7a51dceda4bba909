import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Text } from '../basics/Text';

interface SectionProps {
  label?: string;
  /** A quiet line under the group. */
  note?: string;
  /** Leaves room between the children, as fields need and rows do not. */
  spaced?: boolean;
  children: ReactNode;
}

export function Section({ label, note, spaced, children }: SectionProps): ReactNode {
  return (
    <View>
      {label !== undefined && (
        <Text role="heading" variant="caption" strong tone="textQuiet" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={spaced && styles.spaced}>{children}</View>
      {note !== undefined && (
        <Text variant="caption" tone="textQuiet" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: space.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
  spaced: { gap: space.md, paddingTop: space.sm },
  note: { marginTop: space.sm },
});
