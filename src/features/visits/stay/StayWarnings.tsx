import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';

import { stayStrings } from '../strings';
import type { StayPanel } from '../utils/stayPanel';

export function StayWarnings({ panel }: { panel: StayPanel }): ReactNode {
  const { used, projected, rule, isNearLimit, pastOverageDate, comingOverageDate } = panel;
  return (
    <>
      {comingOverageDate !== null && (
        <Notice
          tone="expired"
          title={stayStrings.comingOverage(comingOverageDate)}
          message={stayStrings.comingOverageMessage(projected, rule.maxDays)}
        />
      )}
      {pastOverageDate !== null && (
        <Notice
          tone="expired"
          title={stayStrings.pastOverage(pastOverageDate)}
          message={stayStrings.pastOverageMessage}
        />
      )}
      {isNearLimit && used <= rule.maxDays && (
        <Notice
          tone="expiring"
          title={stayStrings.nearLimit}
          message={stayStrings.usedOf(used, rule.maxDays)}
        />
      )}
    </>
  );
}
