import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { useDocuments } from '@/features/documents';
import { useHolders } from '@/features/holders';
import { useProfiles, useSelectedProfile } from '@/features/profiles';
import { useToday } from '@/shared/hooks';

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
  text: string;
  chips: Chips;
  isFiltered: boolean;
  setText(text: string): void;
  setChips(chips: Chips): void;
}

// Long enough to skip the keys of a burst, and short enough to go unnoticed.
const SEARCH_DELAY_MS = 40;

export function useWalletList(): WalletList {
  const documents = useDocuments();
  const holders = useHolders();
  const profiles = useProfiles();
  const profileId = useSelectedProfile()?.id;
  const today = useToday();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [chips, setChips] = useState<Chips>({});

  const search = useMemo(() => debounce(setQuery, SEARCH_DELAY_MS, { leading: true }), []);
  useEffect(() => search.cancel, [search]);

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
    text,
    chips,
    isFiltered: Boolean(query.trim() || chips.type || chips.status),
    setText(typed) {
      setText(typed);
      search(typed);
    },
    setChips,
  };
}
