import type { ReactNode } from 'react';

import { EmptyState, Screen, Seal } from '@/shared/components';

interface TroubleScreenProps {
  icon: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in for the whole app, and needs neither the services nor the navigator. */
export function TroubleScreen({ icon, ...state }: TroubleScreenProps): ReactNode {
  return (
    <Screen title="" onBack={null}>
      <EmptyState
        {...state}
        art={<Seal tone="expiring" size={132} top="Stampfold" icon={icon} />}
      />
    </Screen>
  );
}
