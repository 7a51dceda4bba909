import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Secrets } from '@/lib/services/security';

const THIS_PHONE_ONLY = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The others have no options, on purpose. A this-device-only key stays behind when iOS restores the
// database to a new phone, and a key that needs authentication dies when a fingerprint is added.
export const phoneSecrets: Secrets = {
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value, name === 'phoneSettings' ? THIS_PHONE_ONLY : {}),
  remove: (name) => deleteItemAsync(name),
};
