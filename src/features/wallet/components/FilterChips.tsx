import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  DOCUMENT_TYPES,
  type DocumentStatus,
  STATUS_LABELS,
  TYPE_LABELS,
} from '@/features/documents';
import { Chip, ChipStrip } from '@/shared/components';
import { themedStyles } from '@/shared/theme';

import type { WalletList } from '../hooks/useWalletList';

const STATUSES: DocumentStatus[] = ['expiring', 'expired', 'valid', 'no_expiry'];

/** A chip for each status and type that the wallet holds. */
export function FilterChips({ list: { all, chips, setChips } }: { list: WalletList }): ReactNode {
  const styles = useStyles();
  const statuses = STATUSES.filter(
    (status) => status === chips.status || all.some((entry) => entry.status === status),
  );
  const types = DOCUMENT_TYPES.filter(
    (type) => type === chips.type || all.some((entry) => entry.document.type === type),
  );

  return (
    <ChipStrip>
      {statuses.map((status) => (
        <Chip
          key={status}
          label={STATUS_LABELS[status]}
          isSelected={status === chips.status}
          onPress={() =>
            setChips({ ...chips, status: status === chips.status ? undefined : status })
          }
        />
      ))}
      <View style={styles.divider} />
      {types.map((type) => (
        <Chip
          key={type}
          label={TYPE_LABELS[type]}
          isSelected={type === chips.type}
          onPress={() => setChips({ ...chips, type: type === chips.type ? undefined : type })}
        />
      ))}
    </ChipStrip>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { width: 1, height: 20, backgroundColor: colors.divider },
}));
