import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone, useColors } from '../../theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: string;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { borderColor: colors[tone] }]}>
      {icon !== undefined && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" strong tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
