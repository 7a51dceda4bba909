import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { usePendingRevokeCount } from '../hooks/useLinks';
import { strings } from '../strings';

/** For the Wallet, since the link's document may be gone. */
export function PendingRevokesNotice(): ReactNode {
  const count = usePendingRevokeCount();
  if (count === 0) return null;

  return (
    <View style={styles.margins}>
      <Notice
        tone="expiring"
        icon={icons.clock}
        title={strings.states.revokePending.title}
        message={strings.pendingRevokes(count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margins: { paddingVertical: space.xs } });
