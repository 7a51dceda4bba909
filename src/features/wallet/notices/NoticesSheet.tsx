import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DismissCallOutsButton } from '@/features/reminders';
import { Paged, Sheet, Text } from '@/shared/components';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { Notices } from './useNotices';

export function NoticesSheet({
  notices,
  onClose,
}: {
  notices: Notices;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={strings.notices} onClose={onClose}>
      {notices.all.length === 0 && <Text tone="textSecondary">{strings.noNotices}</Text>}
      <Paged items={notices.all}>{(shown) => <View style={styles.list}>{shown}</View>}</Paged>
      <DismissCallOutsButton />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
