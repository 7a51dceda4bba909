import type { ReactNode } from 'react';

import { FIELD_LABELS } from '@/features/documents';
import { Chip, ChipGroup, Field } from '@/shared/components';

import type { ShareableField } from '../contract';
import { strings } from '../strings';

interface FieldChipsProps {
  offered: ShareableField[];
  chosen: ShareableField[];
  onChange(chosen: ShareableField[]): void;
}

export function FieldChips({ offered, chosen, onChange }: FieldChipsProps): ReactNode {
  function toggle(toggled: ShareableField): void {
    onChange(
      offered.filter((field) =>
        field === toggled ? !chosen.includes(field) : chosen.includes(field),
      ),
    );
  }

  return (
    <Field label={strings.fields} error={chosen.length === 0 ? strings.pickOne : undefined}>
      <ChipGroup>
        {offered.map((field) => (
          <Chip
            key={field}
            label={FIELD_LABELS[field]}
            isSelected={chosen.includes(field)}
            onPress={() => toggle(field)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
