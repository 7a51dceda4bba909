import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Button, Notice, showToast } from '@/shared/components';
import { goBack } from '@/shared/navigation';

import { unlockPro } from '../services/entitlementStorage';
import { strings } from '../strings';

export function PurchaseButtons(): ReactNode {
  const { billing } = useServices();
  const unlock = useWrite(unlockPro, {
    onSuccess() {
      showToast(strings.unlocked);
      goBack();
    },
  });

  if (!billing.canPurchase) return <Notice message={strings.unavailable} />;
  return (
    <>
      <Button
        label={strings.buy}
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate('purchase')}
      />
      <Button
        label={strings.restore}
        variant="quiet"
        disabled={unlock.isPending}
        onPress={() => unlock.mutate('restore')}
      />
    </>
  );
}
