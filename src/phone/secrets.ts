import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from '@/lib/services/security';

// No options, on purpose. A this-device-only key stays behind when iOS restores the database to a
// new phone, and a key that needs authentication dies when a fingerprint is added.
export const phoneSecrets: Secrets = {
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value),
  remove: (name) => deleteItemAsync(name),
};
