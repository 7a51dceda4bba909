import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useIsPro } from '../hooks/useIsPro';
import { strings } from '../strings';
import { openPaywall } from '../utils/openPaywall';

export function SubscriptionRow(): ReactNode {
  const isPro = useIsPro();

  return (
    <Row
      icon={icons.star}
      title={strings.subscription}
      subtitle={isPro ? undefined : strings.subscriptionNote}
      value={isPro ? strings.pro : strings.free}
      onPress={openPaywall}
    />
  );
}
