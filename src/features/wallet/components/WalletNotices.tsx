import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupRequest, useBackupRequest } from '@/features/protection';
import { CallOuts, ProblemNotice, useCallOuts, useReminderProblems } from '@/features/reminders';
import { size, space } from '@/shared/theme';

/** What needs the user, above the Wallet's list. */
export function WalletNotices({ onOpen }: { onOpen(documentId: string): void }): ReactNode {
  const callOuts = useCallOuts();
  const problem = useReminderProblems().at(0);
  const backupGap = useBackupRequest();
  if (callOuts.length === 0 && !problem && !backupGap) return null;

  return (
    <View style={styles.notices}>
      {callOuts.length > 0 && <CallOuts callOuts={callOuts} onOpen={onOpen} />}
      {problem && <ProblemNotice problem={problem} />}
      {backupGap && <BackupRequest gap={backupGap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: size.gutter, paddingVertical: space.sm },
});
