import { type ReactNode, useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { countryName } from '@/lib/countries';
import { ChoiceField } from '@/shared/components';

import { useDocuments } from '../hooks/useDocuments';
import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';
import { useHolderChoice } from './useHolderChoice';
import { maskedNumber } from '../utils/labels';
import { suggestPassport } from '../utils/visas';

/** Which of the holder's passports a visa is in. One that becomes electronic is given the likely one. */
export function PassportField({ wasElectronic }: { wasElectronic: boolean }): ReactNode {
  const { control } = useFormContext<DocumentFormValues>();
  const { value, onChange } = useController({ control, name: 'passportId' }).field;
  const [isElectronic, issueDate] = useWatch({ control, name: ['isElectronic', 'issueDate'] });
  const { holderId } = useHolderChoice();
  const passports = useDocuments().filter(
    (document) => document.type === 'passport' && document.holderId === holderId,
  );

  const suggested = isElectronic && !wasElectronic ? suggestPassport(passports, issueDate) : null;
  const passportId = (passports.find(({ id }) => id === value) ?? suggested)?.id ?? null;
  useEffect(() => {
    if (passportId !== value) onChange(passportId);
  }, [passportId, value, onChange]);

  if (passports.length === 0) return null;
  const options = passports.map(({ id, issuingCountry, number }) => [
    id,
    `${countryName(issuingCountry)} ${maskedNumber(number)}`,
  ]);
  return (
    <ChoiceField
      label={strings.passport}
      options={Object.fromEntries(options)}
      value={passportId}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
