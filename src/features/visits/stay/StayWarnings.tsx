import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';

import { stayStrings } from '../strings';
import type { StayPanel } from '../utils/stayPanel';

export function StayWarnings({ panel }: { panel: StayPanel }): ReactNode {
  const { used, rule, isNearLimit, pastOverageDate, comingOverageDate } = panel;
  return (
    <>
      {pastOverageDate !== null && (
        <Notice
          tone="expired"
          title={stayStrings.pastOverage(pastOverageDate)}
          message={stayStrings.pastOverageMessage}
        />
      )}
      {comingOverageDate !== null && (
        <Notice
          tone="expired"
          title={stayStrings.comingOverage(comingOverageDate)}
          message={stayStrings.comingOverageMessage(rule.maxDays)}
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
