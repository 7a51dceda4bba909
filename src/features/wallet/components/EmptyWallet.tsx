import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CallOuts, useCallOuts } from '@/features/reminders';
import { PendingRevokesNotice } from '@/features/sharing';
import { Button, EmptyState } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size } from '@/shared/theme';

import { strings } from '../strings';
import { OpenPassportArt } from './OpenPassportArt';

export function EmptyWallet({ onAdd }: { onAdd(): void }): ReactNode {
  // A plan can come before the first document.
  const callOuts = useCallOuts();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <PendingRevokesNotice />
      {callOuts.length > 0 && <CallOuts callOuts={callOuts} />}
      <EmptyState
        art={<OpenPassportArt />}
        title={strings.emptyTitle}
        message={strings.emptyMessage}
      >
        <Button label={strings.addDocument} icon={icons.plus} onPress={onAdd} />
        <Button
          label={strings.restore}
          variant="quiet"
          onPress={() => router.navigate('/restore')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: size.gutter },
});
