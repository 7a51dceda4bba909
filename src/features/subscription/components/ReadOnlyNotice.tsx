import type { ReactNode } from 'react';

import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { openPaywall } from '../utils/openPaywall';

export function ReadOnlyNotice({ message }: { message: string }): ReactNode {
  return (
    <Notice icon={icons.lock} title={strings.readOnlyTitle} message={message}>
      <TextButton label={strings.seePro} onPress={() => openPaywall('readOnly')} />
    </Notice>
  );
}
