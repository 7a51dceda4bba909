import type { ReactNode } from 'react';

import { editDocument, FIELD_LABELS, formatField, type TravelDocument } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { Notice, showToast, TextButton } from '@/shared/components';

import { strings } from '../strings';
import type { Corrections } from '../types';
import { correctingEdit } from '../utils/corrections';

interface CorrectionsOfferProps {
  document: TravelDocument;
  corrections: Corrections;
}

/** Offers the chip's values for as long as the record has others. */
export function CorrectionsOffer({ document, corrections }: CorrectionsOfferProps): ReactNode {
  const take = useWrite(
    (services) => editDocument(services, document.id, correctingEdit(document, corrections)),
    { onSuccess: () => showToast(strings.corrected) },
  );
  const lines = (Object.keys(corrections) as (keyof Corrections)[])
    .filter((field) => corrections[field] !== document[field])
    .map((field) =>
      strings.correction(
        FIELD_LABELS[field],
        formatField(field, corrections[field] ?? ''),
        formatField(field, document[field] ?? ''),
      ),
    );

  if (lines.length === 0) return null;
  return (
    <Notice tone="expiring" title={strings.correctionsTitle} message={lines.join('\n')}>
      <TextButton label={strings.takeCorrections} disabled={take.isPending} onPress={take.mutate} />
    </Notice>
  );
}
