import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { icons } from '../../icons';
import { radius, space, themedStyles, type Tone } from '../../theme';

interface NoticeProps {
  message: string;
  title?: string;
  /** `expiring` cautions, and `expired` reports an error. */
  tone?: Tone;
  icon?: string;
  /** Its actions, as TextButtons. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'text', icon, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  const isWarning = tone === 'expiring' || tone === 'expired';
  useAnnouncement(tone === 'expired' ? message : undefined);

  return (
    <View role={tone === 'expired' ? 'alert' : undefined} style={styles.notice}>
      <Icon icon={icon ?? (isWarning ? icons.warning : icons.info)} tone={tone} size={20} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="label" strong tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="label" tone="textSecondary">
          {message}
        </Text>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginBottom: -10 },
}));
