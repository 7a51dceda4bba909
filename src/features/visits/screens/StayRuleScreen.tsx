import type { ReactNode } from 'react';

import { useIsPro } from '@/features/subscription';
import { Screen } from '@/shared/components';

import { RouteVisa } from '../components/RouteVisa';
import { StayOffer } from '../stay/StayOffer';
import { StayRuleForm } from '../stay/StayRuleForm';
import { stayStrings } from '../strings';

export function StayRuleScreen(): ReactNode {
  const isPro = useIsPro();
  return (
    <RouteVisa>
      {(visa, log) =>
        isPro ? (
          <StayRuleForm visa={visa} log={log} />
        ) : (
          <Screen title={stayStrings.rule}>
            <StayOffer visa={visa} />
          </Screen>
        )
      }
    </RouteVisa>
  );
}
