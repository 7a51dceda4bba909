import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/shared/theme';

import { CallOuts } from './CallOuts';
import { ProblemNotice } from './ProblemNotice';
import { useCallOuts } from '../hooks/useCallOuts';
import { useReminderProblems } from '../hooks/useReminderProblems';

/** At most one banner of call-outs and one notice, above the Wallet's list. */
export function WalletReminderNotices({ onOpen }: { onOpen(documentId: string): void }): ReactNode {
  const callOuts = useCallOuts();
  const problem = useReminderProblems().at(0);
  if (callOuts.length === 0 && !problem) return null;

  return (
    <View style={styles.notices}>
      {callOuts.length > 0 && <CallOuts callOuts={callOuts} onOpen={onOpen} />}
      {problem && <ProblemNotice problem={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: size.gutter, paddingVertical: space.sm },
});
