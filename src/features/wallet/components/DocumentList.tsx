import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnProfilesOffer } from '@/features/holders';
import { ProfileSwitcher, useCurrentProfile } from '@/features/profiles';
import { PendingRevokesNotice } from '@/features/sharing';
import { WalletStayLines } from '@/features/visits';
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  Seal,
  SearchField,
} from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import type { WalletList } from '../hooks/useWalletList';
import { strings } from '../strings';
import { DocumentCard } from './DocumentCard';
import { FilterChips } from './FilterChips';
import { WalletNotices } from './WalletNotices';

function NothingShown({ list }: { list: WalletList }): ReactNode {
  const profile = useCurrentProfile();

  function clear(): void {
    list.setText('');
    list.setChips({});
  }

  if (!list.isFiltered) {
    return (
      <EmptyState
        art={<Seal tone="outline" size={96} icon={icons.passport} />}
        title={strings.noneForProfile(profile.name)}
        message={strings.noneForProfileMessage}
      />
    );
  }
  return (
    <EmptyState
      art={<Seal tone="outline" size={96} icon={icons.search} />}
      title={strings.noMatchTitle}
      message={strings.noMatchMessage}
    >
      <Button label={strings.clearFilters} variant="quiet" onPress={clear} />
    </EmptyState>
  );
}

interface DocumentListProps {
  list: WalletList;
  selectedId?: string;
  onOpen(id: string): void;
}

export function DocumentList({ list, selectedId, onOpen }: DocumentListProps): ReactNode {
  const today = useToday();
  const notices = (
    <>
      <View style={styles.gutters}>
        <WalletStayLines />
        <PendingRevokesNotice />
      </View>
      <WalletNotices onOpen={onOpen} />
      <OwnProfilesOffer style={styles.offer} />
    </>
  );

  return (
    <>
      <ProfileSwitcher />
      <View style={styles.search}>
        <SearchField label={strings.search} value={list.text} onChange={list.setText} />
      </View>
      <FilterChips list={list} />
      <FlashList
        data={list.shown}
        keyExtractor={({ document }) => document.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Holding a row in place would hide a new search's first results above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={list.isFiltered ? null : notices}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NothingShown list={list} />
          </View>
        }
        renderItem={({ item: { document } }) => (
          <DocumentCard
            document={document}
            today={today}
            isSelected={document.id === selectedId}
            onOpen={onOpen}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: size.gutter, paddingTop: space.sm, paddingBottom: space.xs },
  list: { paddingTop: space.xs, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  gutters: { paddingHorizontal: size.gutter },
  offer: { paddingHorizontal: size.gutter, paddingVertical: space.sm },
  empty: { padding: size.gutter },
});
