import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

import { useSelectedProfile } from '@/features/profiles';

import type { WalletList } from './useWalletList';
import type { WalletEntry } from '../utils/walletEntries';

/** For the list's ref. A new search starts at the top, and a new document is brought into view. */
export function useListScrolling({
  shown,
  addedId,
  text,
  chips,
}: WalletList): RefObject<FlashListRef<WalletEntry> | null> {
  const list = useRef<FlashListRef<WalletEntry>>(null);
  const scrolledToId = useRef(addedId);
  const profileId = useSelectedProfile()?.id;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, chips, profileId]);

  // A list that is behind another screen may have no size to scroll in.
  useFocusEffect(
    useCallback(() => {
      if (scrolledToId.current === addedId) return undefined;
      const frame = requestAnimationFrame(() => {
        scrolledToId.current = addedId;
        const index = shown.findIndex(({ document }) => document.id === addedId);
        if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      });
      return () => cancelAnimationFrame(frame);
    }, [shown, addedId]),
  );
  return list;
}
