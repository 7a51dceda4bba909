import type { ReactNode } from 'react';

import { useCurrentProfile } from '@/features/profiles';
import { FREE_CAPS, openPaywall, useIsPro } from '@/features/subscription';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { DocumentsPlan } from '../types';

/** What the tier means for an import. */
export function TierNotices({ plan }: { plan: DocumentsPlan }): ReactNode {
  const { rowsNeedingPro, refusedProfiles, newProfiles } = plan;
  const fallback = useCurrentProfile();
  const isPro = useIsPro();
  return (
    <>
      {rowsNeedingPro > 0 && !isPro && (
        <Notice
          icon={icons.star}
          title={strings.needsPro(rowsNeedingPro)}
          message={strings.freeHolds(FREE_CAPS.documents)}
        >
          <TextButton label={strings.seePro} onPress={() => openPaywall('documents')} />
        </Notice>
      )}
      {refusedProfiles.length > 0 && (
        <Notice
          icon={icons.person}
          message={strings.refusedProfiles(refusedProfiles, fallback.name)}
        />
      )}
      {newProfiles.length > 0 && (
        <Notice
          icon={icons.person}
          message={strings.newProfiles(newProfiles.map(({ name }) => name))}
        />
      )}
    </>
  );
}
