import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { type Holder, holderName } from '@/features/holders';
import { useProfile } from '@/features/profiles';
import { formatDate } from '@/lib/dates';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { NEW_HOLDER } from '../services/documentHolders';
import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';
import { useHolderChoice } from './useHolderChoice';

function Question({ holder }: { holder: Holder }): ReactNode {
  const { control, setValue } = useFormContext<DocumentFormValues>();
  const profile = useProfile(holder.profileId);
  const [birthDate, profileId] = useWatch({ control, name: ['birthDate', 'profileId'] });

  function difference(): string {
    if (birthDate && holder.birthDate && birthDate !== holder.birthDate) {
      return strings.nearMiss.birthDate(formatDate(birthDate), formatDate(holder.birthDate));
    }
    if (profile && profile.id !== profileId) return strings.nearMiss.profile(profile.name);
    return strings.nearMiss.givenNames;
  }

  function accept(): void {
    setValue('holderId', holder.id);
    setValue('profileId', holder.profileId);
  }

  return (
    <Notice
      tone="expiring"
      icon={icons.person}
      title={strings.nearMiss.title(holderName(holder))}
      message={difference()}
    >
      <TextButton label={strings.nearMiss.yes} onPress={accept} />
      <TextButton
        label={strings.nearMiss.no}
        tone="textQuiet"
        onPress={() => setValue('holderId', NEW_HOLDER)}
      />
    </Notice>
  );
}

export function NearMissNotice(): ReactNode {
  const { nearMiss } = useHolderChoice();
  return nearMiss && <Question holder={nearMiss} />;
}
