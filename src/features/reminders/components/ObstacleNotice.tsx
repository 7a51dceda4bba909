import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { Obstacle } from '../hooks/useObstacle';
import { strings } from '../strings';

const REMEDIES: Record<Obstacle, (services: Services) => Promise<void>> = {
  undecided: ({ notifications }) => notifications.requestPermission(),
  denied: ({ system }) => system.openSettings(),
  muted: ({ notifications }) => notifications.openChannelSettings(),
  // The pass that follows every write is the second try.
  failed: async () => undefined,
};

/** Says what keeps reminders from arriving, with the button that mends it. */
export function ObstacleNotice({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const remedy = useWrite(REMEDIES[obstacle]);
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
