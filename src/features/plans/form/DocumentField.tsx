import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import {
  documentRow,
  documentTitle,
  holderName,
  type TravelDocument,
  TYPE_ICONS,
  useDocument,
  useDocuments,
} from '@/features/documents';
import { useSelectedProfile } from '@/features/profiles';
import { OptionRow, PickerField, Sheet, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { soonestFirst } from '../utils/planStatus';

interface DocumentFieldProps {
  value: string | null;
  error?: string;
  onChange(document: TravelDocument): void;
}

export function DocumentField({ value, error, onChange }: DocumentFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const chosen = useDocument(value);
  const profile = useSelectedProfile();
  const renewable = useDocuments()
    .filter((document) => !document.replacedById || document === chosen)
    .sort((one, other) => soonestFirst(one.expiryDate, other.expiryDate));
  const choices = [
    ...renewable.filter(({ profileId }) => profileId === profile?.id),
    ...renewable.filter(({ profileId }) => profileId !== profile?.id),
  ];

  function pick(document: TravelDocument): void {
    setIsPicking(false);
    if (document !== chosen) onChange(document);
  }

  return (
    <>
      <PickerField
        label={strings.fields.documentId}
        placeholder={strings.pickDocument}
        text={chosen && `${holderName(chosen)} · ${documentTitle(chosen)}`}
        icon={chosen ? TYPE_ICONS[chosen.type] : icons.wallet}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={strings.pickDocument} holdsList onClose={() => setIsPicking(false)}>
          <FlashList
            data={choices}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<Text tone="textSecondary">{strings.noDocuments}</Text>}
            renderItem={({ item }) => (
              <OptionRow
                {...documentRow(item)}
                isSelected={item === chosen}
                onPress={() => pick(item)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
