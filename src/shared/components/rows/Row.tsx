import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { icons } from '../../icons';
import { size, themedStyles, type Tone } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** A short answer at the row's end, such as "On". */
  value?: string;
  icon?: string;
  tone?: Tone;
  /** Takes the place of the chevron. Null leaves the end empty. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone = 'text',
  trailing,
  onPress,
  disabled,
  ...accessibility
}: RowProps): ReactNode {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon !== undefined && <Icon icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="textQuiet">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="label" tone="textQuiet" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={icons.forward} tone="outline" size={16} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable {...accessibility} onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
