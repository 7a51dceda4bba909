import { useStored } from '@/lib/queries';

import { permissionQuery } from './queries';
import { useLastPass } from '../services/remindersStep';

export type Obstacle = 'undecided' | 'denied' | 'muted' | 'failed';

/** What keeps reminders from arriving, if anything does. */
export function useObstacle(): Obstacle | null {
  const { data: permission } = useStored(permissionQuery);
  const hasFailed = useLastPass((pass) => pass.hasFailed);

  if (permission !== undefined && permission !== 'granted') return permission;
  return hasFailed ? 'failed' : null;
}
