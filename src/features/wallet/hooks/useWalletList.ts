import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { useDocuments } from '@/features/documents';
import { useHolders } from '@/features/holders';
import { selectProfile, useProfiles, useSelectedProfile } from '@/features/profiles';
import { useToday } from '@/shared/hooks';

import { useDeferredWhileCovered } from './useDeferredWhileCovered';
import { useOnDocumentsAdded } from './useOnDocumentsAdded';
import {
  filterEntries,
  walletEntries,
  type WalletEntry,
  type WalletFilter,
} from '../utils/walletEntries';

type Chips = Pick<WalletFilter, 'type' | 'status'>;

export interface WalletList {
  all: WalletEntry[];
  shown: WalletEntry[];
  /** The one that a wide screen shows beside the list. */
  chosen?: WalletEntry;
  /** The last document to be added, which the list brings into view. */
  addedId?: string;
  text: string;
  chips: Chips;
  isFiltered: boolean;
  choose(id: string): void;
  setText(text: string): void;
  setChips(chips: Chips): void;
  clearFilters(): void;
}

// Long enough to skip the keys of a burst, and short enough to go unnoticed.
const SEARCH_DELAY_MS = 40;

export function useWalletList(): WalletList {
  const documents = useDeferredWhileCovered(useDocuments());
  const holders = useDeferredWhileCovered(useHolders());
  const profiles = useProfiles();
  const profileId = useSelectedProfile()?.id;
  const today = useToday();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [chips, setChips] = useState<Chips>({});
  const [chosenId, choose] = useState<string>();
  const [addedId, setAddedId] = useState<string>();

  const search = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS, { leading: true }), []);
  useEffect(() => search.cancel, [search]);

  function clearFilters(): void {
    setText('');
    setQuery('');
    setChips({});
  }

  useOnDocumentsAdded(documents, (added) => {
    const [{ id, profileId: theirProfileId }] = added;
    const isOneProfile = added.every((document) => document.profileId === theirProfileId);
    clearFilters();
    if (profileId) selectProfile(isOneProfile ? theirProfileId : null);
    // After an import or a restore, no one document stands out.
    if (added.length > 1) return;
    choose(id);
    setAddedId(id);
  });

  const all = useMemo(
    () => walletEntries(documents, holders, profiles, today),
    [documents, holders, profiles, today],
  );
  const shown = useMemo(
    () => filterEntries(all, { query, profileId, ...chips }, today),
    [all, query, profileId, chips, today],
  );

  return {
    all,
    shown,
    chosen: shown.find(({ document }) => document.id === chosenId) ?? shown.at(0),
    addedId,
    text,
    chips,
    isFiltered: Boolean(query.trim() || chips.type || chips.status),
    choose,
    setText(typed) {
      setText(typed);
      search(typed);
    },
    setChips,
    clearFilters,
  };
}
