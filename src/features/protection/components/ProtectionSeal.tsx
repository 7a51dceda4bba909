import { type ReactNode, useState } from 'react';

import { Seal, SealLanding } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

/** Grey until everything is in place, and then stamped in green. */
export function ProtectionSeal({
  isComplete,
  size,
}: {
  isComplete: boolean;
  size: number;
}): ReactNode {
  const [wasComplete] = useState(isComplete);
  const seal = (
    <Seal
      tone={isComplete ? 'valid' : 'outline'}
      size={size}
      top={strings.sealTop}
      bottom={isComplete ? strings.sealBottom : undefined}
      icon={icons.shield}
    />
  );
  return isComplete && !wasComplete ? <SealLanding>{seal}</SealLanding> : seal;
}
