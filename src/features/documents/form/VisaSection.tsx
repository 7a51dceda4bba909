import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChoiceField, DateField, Notice, Section, SwitchRow, TextField } from '@/shared/components';

import { strings } from '../strings';
import type { TravelDocument } from '../types';
import type { DocumentFormValues } from './formValues';
import { PassportField } from './PassportField';
import { useDocumentField } from './useDocumentField';
import { ENTRIES_LABELS, VISA_KIND_LABELS } from '../utils/labels';
import { looksLikeSchengenVisa, suggestIsElectronic, suggestVisaKind } from '../utils/visas';

function toDays(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function VisaSection({ stored }: { stored?: TravelDocument }): ReactNode {
  const { control } = useFormContext<DocumentFormValues>();
  const [type, issuingCountry] = useWatch({ control, name: ['type', 'issuingCountry'] });
  const category = useDocumentField('visaCategory');
  const kind = useDocumentField('visaKind');
  const entries = useDocumentField('entries');
  const daysAllowed = useDocumentField('daysAllowed');
  const validFrom = useDocumentField('validFrom');
  const isSchengen = useDocumentField('isSchengen');
  const isElectronic = useDocumentField('isElectronic');
  if (type !== 'visa') return null;

  const visaKind = kind.value ?? suggestVisaKind(category.value);
  const suggestsSchengen =
    !isSchengen.value && looksLikeSchengenVisa({ type, issuingCountry, visaKind });

  /** A choice made by hand stands until the category comes to suggest something else. */
  function changeCategory(text: string): void {
    if (suggestVisaKind(text) !== suggestVisaKind(category.value)) {
      kind.onChange(suggestVisaKind(text));
    }
    if (suggestIsElectronic(text) !== suggestIsElectronic(category.value)) {
      isElectronic.onChange(suggestIsElectronic(text));
    }
    category.onChange(text);
  }

  return (
    <Section label={strings.sections.visa} spaced>
      <TextField
        {...category}
        value={category.value ?? ''}
        onChange={changeCategory}
        hint={strings.visaCategoryHint}
        autoCorrect={false}
      />
      <ChoiceField {...kind} value={visaKind} options={VISA_KIND_LABELS} />
      <ChoiceField {...entries} options={ENTRIES_LABELS} onClear={() => entries.onChange(null)} />
      <TextField
        {...daysAllowed}
        value={String(daysAllowed.value ?? '')}
        onChange={(text) => daysAllowed.onChange(toDays(text))}
        hint={strings.daysAllowedHint}
        inputMode="numeric"
        maxLength={4}
      />
      <DateField
        {...validFrom}
        placeholder={strings.fromIssueDate}
        onClear={() => validFrom.onChange(null)}
      />
      <SwitchRow
        title={isSchengen.label}
        subtitle={strings.schengenNotes[visaKind]}
        value={isSchengen.value}
        onChange={isSchengen.onChange}
      />
      {suggestsSchengen && <Notice message={strings.schengenSuggestion} />}
      <SwitchRow
        title={isElectronic.label}
        subtitle={strings.electronicNote}
        value={isElectronic.value}
        onChange={isElectronic.onChange}
      />
      <PassportField wasElectronic={stored?.isElectronic ?? false} />
    </Section>
  );
}
