import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChoiceField, Notice, Section, SwitchRow, TextField } from '@/shared/components';

import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';
import { useDocumentField } from './useDocumentField';
import { ENTRIES_LABELS } from '../utils/labels';
import { looksLikeSchengenVisa, suggestVisaKind } from '../utils/visas';

export function VisaSection(): ReactNode {
  const { control } = useFormContext<DocumentFormValues>();
  const [type, issuingCountry] = useWatch({ control, name: ['type', 'issuingCountry'] });
  const category = useDocumentField('visaCategory');
  const entries = useDocumentField('entries');
  const isSchengen = useDocumentField('isSchengen');
  if (type !== 'visa') return null;

  const suggestsSchengen =
    !isSchengen.value &&
    looksLikeSchengenVisa({ type, issuingCountry, visaKind: suggestVisaKind(category.value) });

  return (
    <Section label={strings.sections.visa} spaced>
      <TextField
        {...category}
        value={category.value ?? ''}
        hint={strings.visaCategoryHint}
        autoCorrect={false}
      />
      <ChoiceField {...entries} options={ENTRIES_LABELS} onClear={() => entries.onChange(null)} />
      <SwitchRow
        title={isSchengen.label}
        subtitle={strings.schengenNote}
        value={isSchengen.value}
        onChange={isSchengen.onChange}
      />
      {suggestsSchengen && <Notice message={strings.schengenSuggestion} />}
    </Section>
  );
}
