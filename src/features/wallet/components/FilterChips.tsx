import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  DOCUMENT_TYPES,
  type DocumentStatus,
  type DocumentType,
  STATUS_LABELS,
  TYPE_ICONS,
  TYPE_LABELS,
} from '@/features/documents';
import { Chip, ChipStrip, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';
import { themedStyles } from '@/shared/theme';

import type { WalletList } from '../hooks/useWalletList';
import { strings } from '../strings';

const STATUSES: DocumentStatus[] = ['expiring', 'expired', 'valid', 'no_expiry'];

/** One chip for all the types, since six would push the statuses off the screen. */
function TypeChip({ list: { all, chips, setChips } }: { list: WalletList }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const held = DOCUMENT_TYPES.filter((type) => all.some(({ document }) => document.type === type));

  function choose(type: DocumentType | undefined): void {
    setIsChoosing(false);
    setChips({ ...chips, type });
  }

  if (chips.type) {
    const label = TYPE_LABELS[chips.type];
    return <Chip icon={icons.close} label={label} isSelected onPress={() => choose(undefined)} />;
  }
  return (
    <>
      <Chip
        icon={icons.down}
        label={strings.type}
        isSelected={false}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={strings.showOnly} onClose={() => setIsChoosing(false)}>
          <Section>
            {held.map((type) => (
              <Row
                key={type}
                icon={TYPE_ICONS[type]}
                title={TYPE_LABELS[type]}
                trailing={null}
                onPress={() => choose(type)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

/** Offers only the types and statuses that the wallet holds. */
export function FilterChips({ list }: { list: WalletList }): ReactNode {
  const styles = useStyles();
  const { all, chips, setChips } = list;
  const statuses = STATUSES.filter(
    (status) => status === chips.status || all.some((entry) => entry.status === status),
  );

  return (
    <ChipStrip>
      <TypeChip list={list} />
      <View style={styles.divider} />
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
    </ChipStrip>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { width: 1, height: 20, backgroundColor: colors.divider },
}));
