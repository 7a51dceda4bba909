import { type ReactNode, useState } from 'react';

import { documentTitle, maskedNumber, TYPE_ICONS } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { OptionRow, PickerField, Section, Sheet } from '@/shared/components';

import { strings } from '../strings';
import type { Traveller } from '../types';
import { describeDocument } from '../utils/labels';
import { canHoldVisits } from '../utils/proposeDocument';

interface DocumentFieldProps {
  traveller: Traveller;
  isNamed: boolean;
  value: string;
  onChange(documentId: string): void;
}

/** Which of a person's documents the visit is logged on. */
export function DocumentField({
  traveller,
  isNamed,
  value,
  onChange,
}: DocumentFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const documents = traveller.documents.filter(canHoldVisits);
  const chosen = documents.find(({ id }) => id === value);
  const label = isNamed ? strings.madeOnFor(traveller.holder.name) : strings.madeOn;

  function pick(id: string): void {
    setIsPicking(false);
    onChange(id);
  }

  return (
    <>
      <PickerField
        label={label}
        text={chosen ? describeDocument(chosen) : null}
        icon={TYPE_ICONS[chosen?.type ?? 'passport']}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={label} onClose={() => setIsPicking(false)}>
          <Section>
            {documents.map((document) => (
              <OptionRow
                key={document.id}
                icon={TYPE_ICONS[document.type]}
                title={documentTitle(document)}
                subtitle={[
                  maskedNumber(document.number),
                  document.expiryDate && strings.until(formatDate(document.expiryDate)),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                isSelected={document.id === value}
                onPress={() => pick(document.id)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
