import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useIsPro } from '../hooks/useIsPro';
import { strings } from '../strings';
import { openPaywall } from '../utils/openPaywall';

export function SubscriptionRow(): ReactNode {
  return (
    <Row
      icon={icons.star}
      title={strings.subscription}
      subtitle={strings.subscriptionNote}
      value={useIsPro() ? strings.pro : strings.free}
      onPress={openPaywall}
    />
  );
}
