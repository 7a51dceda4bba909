import type { ReactNode } from 'react';

import { TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Notices } from './useNotices';

interface AllNoticesButtonProps {
  notices: Notices;
  onPress(): void;
}

/** A bell with a count, while there are notices that the Wallet does not show. */
export function AllNoticesButton({ notices, onPress }: AllNoticesButtonProps): ReactNode {
  const { all, first, stayLine } = notices;
  if (all.every((notice) => notice === first || notice === stayLine)) return null;

  return (
    <TextButton
      icon={icons.bell}
      tone="expiring"
      label={String(all.length)}
      spokenLabel={strings.noticeCount(all.length)}
      onPress={onPress}
    />
  );
}
