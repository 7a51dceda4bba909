import type { ReactNode } from 'react';

import { Icon, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { Safeguard } from '../hooks/useSafeguards';

export function SafeguardRow({ safeguard }: { safeguard: Safeguard }): ReactNode {
  return (
    <Row
      icon={safeguard.icon}
      title={safeguard.title}
      subtitle={safeguard.detail}
      trailing={safeguard.isInPlace ? <Icon icon={icons.check} tone="valid" /> : undefined}
      onPress={safeguard.open}
    />
  );
}
