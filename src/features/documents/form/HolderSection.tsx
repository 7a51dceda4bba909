import type { ReactNode } from 'react';

import { ChoiceField, CountryField, DateField, Section, TextField } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { TravelDocument } from '../types';
import { HolderFields } from './HolderFields';
import { useDocumentField } from './useDocumentField';
import { SEX_LABELS } from '../utils/labels';

interface HolderSectionProps {
  stored?: TravelDocument;
  afterBirthDate: ReactNode;
}

export function HolderSection({ stored, afterBirthDate }: HolderSectionProps): ReactNode {
  const today = useToday();
  const surname = useDocumentField('surname');
  const givenNames = useDocumentField('givenNames');
  const nationality = useDocumentField('nationality');
  const birthDate = useDocumentField('birthDate');
  const sex = useDocumentField('sex');

  return (
    <Section label={strings.sections.holder} spaced>
      <HolderFields storedHolderId={stored?.holderId ?? null} />
      <TextField {...surname} autoCapitalize="words" autoCorrect={false} />
      <TextField {...givenNames} autoCapitalize="words" autoCorrect={false} />
      <CountryField {...nationality} onClear={() => nationality.onChange('')} />
      <DateField {...birthDate} maxDate={today} onClear={() => birthDate.onChange(null)} />
      {afterBirthDate}
      <ChoiceField {...sex} options={SEX_LABELS} onClear={() => sex.onChange(null)} />
    </Section>
  );
}
