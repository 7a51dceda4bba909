import type { ReactNode } from 'react';

import { Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import type { Tone } from '@/shared/theme';

import { strings } from '../strings';

export function LockSeal({ size, tone = 'text' }: { size: number; tone?: Tone }): ReactNode {
  return (
    <Seal
      tone={tone}
      size={size}
      top={strings.sealTop}
      bottom={strings.sealBottom}
      icon={icons.lock}
    />
  );
}
