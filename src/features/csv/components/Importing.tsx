import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState, Screen } from '@/shared/components';
import { useColors } from '@/shared/theme';

import { strings, type Words } from '../strings';

export function Importing({ words, fileName }: { words: Words; fileName: string }): ReactNode {
  const spinner = <ActivityIndicator aria-hidden size="large" color={useColors().outline} />;
  return (
    <Screen title={words.importTitle}>
      <EmptyState art={spinner} title={strings.importing} message={fileName} />
    </Screen>
  );
}
