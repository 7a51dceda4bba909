import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/lib/services/network';

export function createPhoneNetwork(apiUrl: string | null): Network {
  // Left on, the reachability check calls Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    onReconnect(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null) return;
        if (wasOffline && isConnected) listener();
        wasOffline = !isConnected;
      });
    },
  };
}

/** Documents' details and photos never travel in the clear, so any other address counts as none. */
export function httpsOnly(address: string | undefined): string | null {
  return address?.startsWith('https://') ? address.replace(/\/+$/, '') : null;
}
