import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileSwitcher, useCurrentProfile } from '@/features/profiles';
import { Button, EmptyState, Seal, SearchField } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import { useListScrolling } from '../hooks/useListScrolling';
import type { WalletList } from '../hooks/useWalletList';
import type { Notices } from '../notices/useNotices';
import { strings } from '../strings';
import { DocumentCard } from './DocumentCard';
import { FilterChips } from './FilterChips';

function NothingShown({ list }: { list: WalletList }): ReactNode {
  const profile = useCurrentProfile();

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
      <Button label={strings.clearFilters} variant="quiet" onPress={list.clearFilters} />
    </EmptyState>
  );
}

interface DocumentListProps {
  list: WalletList;
  notices: Notices;
  selectedId?: string;
  onOpen(id: string): void;
}

export function DocumentList({ list, notices, selectedId, onOpen }: DocumentListProps): ReactNode {
  const today = useToday();
  const listRef = useListScrolling(list);
  const compared = list.shown.length > 1 ? list.shown : list.all;
  const hasSeveralHolders = compared.some(({ holder }) => holder !== compared[0].holder);
  const header = (
    <View style={styles.notices}>
      {notices.first}
      {notices.stayLine}
    </View>
  );

  return (
    <>
      <ProfileSwitcher />
      <View style={styles.search}>
        <SearchField
          label={strings.search}
          placeholder={strings.searchPlaceholder}
          value={list.text}
          onChange={list.setText}
        />
      </View>
      <FilterChips list={list} />
      <FlashList
        ref={listRef}
        data={list.shown}
        keyExtractor={({ document }) => document.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Holding a row in place would hide a new search's first results above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={list.isFiltered ? null : header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NothingShown list={list} />
          </View>
        }
        renderItem={({ item: { document, life } }) => (
          <DocumentCard
            document={document}
            life={life}
            today={today}
            leadsWithName={hasSeveralHolders}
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
  list: { paddingTop: space.xs, paddingBottom: space.md },
  notices: { paddingHorizontal: size.gutter, paddingBottom: space.xs },
  empty: { padding: size.gutter },
});
