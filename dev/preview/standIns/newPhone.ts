import { CALENDAR_ACCOUNT_KEY } from './calendars';
import type { DevSection } from '../../panel/devSection';

/** The wallet and the synced calendar come along. The keystore, permissions and notifications do not. */
function moveToNewPhone(): void {
  for (const key of Object.keys(localStorage)) {
    if (key !== CALENDAR_ACCOUNT_KEY) localStorage.removeItem(key);
  }
  location.assign('/');
}

export const newPhoneSection: DevSection = {
  title: 'New phone',
  actions: { 'Move to a new phone': moveToNewPhone },
};
