import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { icons } from '../../icons';
import { radius, themedStyles, type Tone } from '../../theme';

interface BannerProps {
  icon: string;
  title: string;
  message: string;
  tone?: Tone;
  /** Says what a tap does, after the message. */
  actionLabel?: string;
  onPress?(): void;
  dismiss?: { label: string; onPress(): void };
}

/** A notice for where room is short: the whole of it is its one action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'text',
  actionLabel,
  onPress,
  dismiss,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const style = [styles.main, dismiss && styles.beforeDismiss];
  const content = (
    <>
      <Icon icon={icon} tone={tone} size={20} />
      <View style={styles.words}>
        <Text variant="label" strong tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {message}
        </Text>
        {actionLabel !== undefined && (
          <Text variant="caption" strong style={styles.action}>
            {actionLabel}
          </Text>
        )}
      </View>
      {onPress && !dismiss && <Icon icon={icons.forward} tone="outline" size={16} />}
    </>
  );

  return (
    <View style={styles.banner}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={style}>
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {dismiss && <IconButton {...dismiss} icon={icons.close} size={18} tone="textSecondary" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.well },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  beforeDismiss: { paddingRight: 0 },
  words: { flex: 1 },
  action: { marginTop: 3 },
}));
