import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStored } from '@/lib/queries';
import { size, space } from '@/shared/theme';

import { CallOuts } from './CallOuts';
import { ObstacleNotice } from './ObstacleNotice';
import { PauseNotice, useNeedsPauseNotice } from './PauseNotice';
import { callOutsQuery } from '../hooks/queries';
import { useObstacle } from '../hooks/useObstacle';

/** At most one banner of call-outs and one notice, above the Wallet's list. */
export function WalletReminderNotices({ onOpen }: { onOpen(documentId: string): void }): ReactNode {
  const { data: callOuts = [] } = useStored(callOutsQuery);
  const obstacle = useObstacle();
  const showsPauseNotice = useNeedsPauseNotice() && !obstacle;
  if (callOuts.length === 0 && !obstacle && !showsPauseNotice) return null;

  return (
    <View style={styles.notices}>
      {callOuts.length > 0 && <CallOuts callOuts={callOuts} onOpen={onOpen} />}
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      {showsPauseNotice && <PauseNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: size.gutter, paddingVertical: space.sm },
});
