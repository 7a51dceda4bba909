import { router } from 'expo-router';

import type { PaywallReason } from './caps';

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
