import type { ReactNode } from 'react';

import { ChoiceField, CountryField, DateField, Section, TextField } from '@/shared/components';

import { strings } from '../strings';
import { useDocumentField } from './useDocumentField';
import { TYPE_LABELS } from '../utils/labels';

export function DocumentSection(): ReactNode {
  const type = useDocumentField('type');
  const title = useDocumentField('title');
  const number = useDocumentField('number');
  const issuingCountry = useDocumentField('issuingCountry');
  const expiryDate = useDocumentField('expiryDate');
  const issueDate = useDocumentField('issueDate');

  return (
    <Section label={strings.sections.document} spaced>
      <ChoiceField {...type} options={TYPE_LABELS} />
      {type.value === 'other' && (
        <TextField {...title} value={title.value ?? ''} placeholder={strings.titleExample} />
      )}
      <TextField {...number} mono autoCapitalize="characters" autoCorrect={false} />
      <CountryField {...issuingCountry} />
      <DateField
        {...expiryDate}
        hint={expiryDate.value ? undefined : strings.noExpiryHint}
        onClear={() => expiryDate.onChange(null)}
      />
      <DateField {...issueDate} onClear={() => issueDate.onChange(null)} />
    </Section>
  );
}
