import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size } from '@/shared/theme';

import { strings } from '../strings';
import { OpenPassportArt } from './OpenPassportArt';

interface EmptyWalletProps {
  /** A plan can come before the first document, and a link can outlast the last. */
  notice: ReactNode;
  onAdd(): void;
}

export function EmptyWallet({ notice, onAdd }: EmptyWalletProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {notice}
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
