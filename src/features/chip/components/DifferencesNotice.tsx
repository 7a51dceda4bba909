import type { ReactNode } from 'react';

import { editDocument, FIELD_LABELS, formatField, type TravelDocument } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { Notice, showToast, TextButton } from '@/shared/components';

import type { ChipHolder } from '../files/readHolder';
import { useVerification } from '../hooks/useVerification';
import { strings } from '../strings';
import { editTaking, findDifferences, isContradicted } from '../utils/differences';

interface DifferencesNoticeProps {
  document: TravelDocument;
  holder: ChipHolder;
}

/** Shows and offers the chip's values for as long as the record has others. */
export function DifferencesNotice({ document, holder }: DifferencesNoticeProps): ReactNode {
  const take = useWrite(
    (services) => editDocument(services, document.id, editTaking(document, holder)),
    { onSuccess: () => showToast(strings.detailsTaken) },
  );
  const lines = findDifferences(document, holder).map((field) =>
    strings.difference(
      FIELD_LABELS[field],
      formatField(field, holder[field] ?? ''),
      formatField(field, document[field] ?? ''),
    ),
  );

  if (lines.length === 0) return null;
  return (
    <Notice tone="expiring" title={strings.differencesTitle} message={lines.join('\n')}>
      <TextButton label={strings.takeDetails} disabled={take.isPending} onPress={take.mutate} />
    </Notice>
  );
}

/** For Document Detail, where a field that is only blank is no reason for a warning. */
export function ChipDifferencesNotice({ document }: { document: TravelDocument }): ReactNode {
  const { holder } = useVerification(document);
  if (!holder || !isContradicted(document, holder)) return null;
  return <DifferencesNotice document={document} holder={holder} />;
}
