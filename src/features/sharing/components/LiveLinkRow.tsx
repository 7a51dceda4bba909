import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_LABELS } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Icon, Row, showToast, Tappable, Text, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space, themedStyles } from '@/shared/theme';

import { revokeLink } from '../services/revokeLinks';
import { strings } from '../strings';
import type { ShareLink } from '../types';
import { timeLeft } from '../utils/timeLeft';

export function LiveLinkRow({ link, onOpen }: { link: ShareLink; onOpen(): void }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const revoke = useWrite(revokeLink, {
    onSuccess: (isRevoked) => isRevoked && showToast(strings.revoked),
  });

  if (link.revokePending) {
    return (
      <Row
        icon={icons.clock}
        tone="expiring"
        title={strings.revokePending}
        subtitle={strings.revokePendingNote}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Tappable onPress={onOpen} style={styles.link}>
        <Icon icon={icons.link} tone="valid" />
        <View style={styles.words}>
          <Text strong>{strings.timeLeft(timeLeft(new Date(link.expiresAt), clock.now()))}</Text>
          <Text variant="caption" tone="textQuiet" numberOfLines={1}>
            {link.fields.map((field) => FIELD_LABELS[field]).join(', ')}
          </Text>
        </View>
      </Tappable>
      <TextButton
        label={strings.revoke}
        tone="expired"
        disabled={revoke.isPending}
        onPress={() => revoke.mutate(link)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
}));
