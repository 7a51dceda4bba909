export { ProBadge } from './components/ProBadge';
export { ReadOnlyNotice } from './components/ReadOnlyNotice';
export { SubscriptionRow } from './components/SubscriptionRow';
export {
  type Cap,
  FREE_CAPS,
  hasRoom,
  isPastCap,
  limitOf,
  NeedsProError,
  type PaywallReason,
  refreshEntitlement,
} from './headless';
export { isProQuery, useIsPro } from './hooks/useIsPro';
export { PaywallScreen } from './screens/PaywallScreen';
export { openPaywall } from './utils/openPaywall';
