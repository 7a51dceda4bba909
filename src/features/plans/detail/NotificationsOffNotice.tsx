import type { ReactNode } from 'react';

import { type StoredQuery, useAction, usePhoneChange, useStored } from '@/lib/queries';
import type { NotificationPermission } from '@/lib/services/notifications';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

const permissionQuery: StoredQuery<NotificationPermission> = {
  key: ['planReminderPermission'],
  load: ({ notifications }) => notifications.getPermission(),
};

/** A plan can come before the first document, and so before the Wallet asks for permission. */
export function NotificationsOffNotice(): ReactNode {
  const { data: permission = 'granted' } = useStored(permissionQuery);
  const ask = usePhoneChange(({ notifications }) => notifications.requestPermission());
  const openSettings = useAction(({ system }) => system.openSettings());
  const turnOn = permission === 'undecided' ? ask : openSettings;
  if (permission === 'granted') return null;

  return (
    <Notice icon={icons.bell} message={strings.notificationsOff}>
      <TextButton label={strings.turnOn} onPress={turnOn.mutate} />
    </Notice>
  );
}
