import type { ReactNode } from 'react';

import { definePreference } from '@/lib/database';
import { type StoredQuery, useAction, useStored, useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Notice, Row, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { REMINDERS_KEY } from '../hooks/queries';
import { strings } from '../strings';

// An install time and not a flag, which a backup would carry to a phone that still pauses the app.
const explainedInstall = definePreference<number | null>('pauseExplainedInstall', null);

const needsExplainingQuery: StoredQuery<boolean> = {
  key: [REMINDERS_KEY, 'pause'],
  load: async ({ database, notifications }) =>
    notifications.pausesUnusedApps &&
    (await explainedInstall.read(database)) !== (await notifications.getInstallTime()),
};

export function useNeedsPauseNotice(): boolean {
  return useStored(needsExplainingQuery).data ?? false;
}

/** Explains, once, that the system stops the reminders of an app that is seldom opened. */
export function PauseNotice(): ReactNode {
  const open = useAction(({ system }) => system.openSettings());
  const dismiss = useWrite(async ({ database, notifications }) =>
    explainedInstall.write(database, await notifications.getInstallTime()),
  );

  return (
    <Notice title={strings.pauseTitle} message={strings.pauseMessage}>
      <TextButton label={strings.openSettings} onPress={open.mutate} />
      <TextButton label={strings.gotIt} tone="textSecondary" onPress={dismiss.mutate} />
    </Notice>
  );
}

/** Keeps the setting within reach after the notice is gone. */
export function PauseRow(): ReactNode {
  const { notifications } = useServices();
  const open = useAction(({ system }) => system.openSettings());
  if (!notifications.pausesUnusedApps) return null;

  return (
    <Row
      icon={icons.info}
      title={strings.pauseTitle}
      subtitle={strings.pauseMessage}
      onPress={open.mutate}
    />
  );
}
