import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { strings } from '../../strings';
import { space, useColors } from '../../theme';
import { Notice } from '../basics/Notice';
import { TextButton } from '../basics/TextButton';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else its loading or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const colors = useColors();
  if (query.data !== undefined) return children(query.data);

  if (query.isError) {
    return (
      <Notice tone="expired" message={strings.loadFailed}>
        <TextButton label={strings.tryAgain} onPress={query.refetch} />
      </Notice>
    );
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={strings.loading}
      color={colors.outline}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.md },
});
