import { router } from 'expo-router';

import type { PaywallReason } from './caps';

export function openPaywall(reason?: PaywallReason): void {
  router.push({ pathname: '/paywall', params: { reason } });
}
