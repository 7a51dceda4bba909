import type { ReactNode } from 'react';

import { ChoiceField } from '@/shared/components';

import { useProfiles } from '../hooks/useProfiles';
import { strings } from '../strings';

interface ProfileFieldProps {
  value: string;
  onChange(profileId: string): void;
}

export function ProfileField({ value, onChange }: ProfileFieldProps): ReactNode {
  const options = Object.fromEntries(useProfiles().map(({ id, name }) => [id, name]));
  return (
    <ChoiceField label={strings.profile} options={options} value={value} onChange={onChange} />
  );
}
