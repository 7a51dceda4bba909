import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { showToast, TextButton } from '@/shared/components';

import { DIRECTION_ICONS } from '../icons';
import { leaveToday } from '../services/visitStorage';
import { markFreshStamps } from '../stamps/FreshInk';
import { strings } from '../strings';
import type { Visit } from '../types';

export function LeftTodayButton({
  chooseVisits,
}: {
  chooseVisits(): Visit[] | Promise<Visit[]>;
}): ReactNode {
  const leave = useWrite(leaveToday, {
    onSuccess(_, ids) {
      markFreshStamps(ids);
      showToast(strings.exitLogged);
    },
  });

  async function chooseAndLeave(): Promise<void> {
    const visits = await chooseVisits();
    if (visits.length > 0) leave.mutate(visits.map(({ id }) => id));
  }

  return (
    <TextButton
      label={strings.leftToday}
      icon={DIRECTION_ICONS.exit}
      disabled={leave.isPending}
      onPress={chooseAndLeave}
    />
  );
}
