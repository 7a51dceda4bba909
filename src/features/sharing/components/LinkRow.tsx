import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWrite } from '@/lib/queries';
import { Icon, Row, showToast, Tappable, Text, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space, themedStyles } from '@/shared/theme';

import { revokeLink } from '../services/revokeLinks';
import { strings } from '../strings';
import type { ListedLink } from '../types';
import { fieldNames } from '../utils/sharedFields';
import { timeLeft } from '../utils/timeLeft';

interface LinkRowProps {
  link: ListedLink;
  onOpen(): void;
  onRevoke(): void;
}

export function LinkRow({ link, onOpen, onRevoke }: LinkRowProps): ReactNode {
  const styles = useStyles();
  const revoking = useWrite(revokeLink, {
    onSuccess: (isRevoked) => isRevoked && showToast(strings.revoked),
  });

  function revoke(): void {
    onRevoke();
    revoking.mutate(link);
  }

  const revokeButton = (
    <TextButton
      label={strings.revoke}
      tone="expired"
      disabled={revoking.isPending}
      onPress={revoke}
    />
  );

  switch (link.state) {
    case 'ended':
      return <Row icon={icons.close} tone="textQuiet" {...strings.states.ended} />;
    case 'revokePending':
      return <Row icon={icons.clock} tone="expiring" {...strings.states.revokePending} />;
    case 'timeUp':
      return <Row icon={icons.clock} trailing={revokeButton} {...strings.states.timeUp} />;
    case 'live':
      return (
        <View style={styles.row}>
          <Tappable onPress={onOpen} style={styles.link}>
            <Icon icon={icons.link} tone="valid" />
            <View style={styles.words}>
              <Text strong>
                {strings.timeLeft(timeLeft(new Date(link.expiresAt), link.listedAt))}
              </Text>
              <Text variant="caption" tone="textQuiet" numberOfLines={1}>
                {fieldNames(link.fields)}
              </Text>
            </View>
          </Tappable>
          {revokeButton}
        </View>
      );
  }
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
