import type { Named } from '@/lib/people';
import { confirm } from '@/shared/components';

import { strings } from '../strings';
import { holderName } from './holderNames';

export function confirmSamePerson(one: Named, other: Named): Promise<boolean> {
  return confirm({
    title: strings.mergeTitle(holderName(one), holderName(other)),
    message: strings.mergeMessage,
    confirmLabel: strings.mergeConfirm,
  });
}
