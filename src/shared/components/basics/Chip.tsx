import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, themedStyles } from '../../theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` where choosing one chip lets go of the others. */
  role?: 'checkbox' | 'radio';
  icon?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const lines = useWindowDimensions().fontScale > 1 ? 2 : 1;
  const tone = isSelected ? 'page' : 'textSecondary';
  return (
    <Tappable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon !== undefined && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={lines} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 280, paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: size.gutter },
}));
