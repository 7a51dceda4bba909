import type { ReactNode } from 'react';

import { useCatchUp } from '@/lib/CatchUpContext';
import { useAction, usePhoneChange } from '@/lib/queries';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { Obstacle } from '../hooks/useObstacle';
import { strings } from '../strings';

/** Says what keeps reminders from arriving, with the button that mends it. */
export function ObstacleNotice({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const catchUp = useCatchUp();
  const remedies = {
    undecided: usePhoneChange(({ notifications }) => notifications.requestPermission()),
    denied: useAction(({ system }) => system.openSettings()),
    muted: useAction(({ notifications }) => notifications.openChannelSettings()),
    failed: useAction(() => catchUp('change')),
  };
  const remedy = remedies[obstacle];
  const { title, message, action } = strings.obstacles[obstacle];
  const isQuestion = obstacle === 'undecided';

  return (
    <Notice
      title={title}
      message={message}
      tone={isQuestion ? 'text' : 'expiring'}
      icon={isQuestion ? icons.bell : undefined}
    >
      <TextButton label={action} onPress={remedy.mutate} disabled={remedy.isPending} />
    </Notice>
  );
}
