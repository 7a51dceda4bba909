export {
  IS_PRO_SQL,
  readIsPro,
  refreshEntitlement,
  saveEntitlement,
} from './services/entitlementStorage';
export {
  ATTACHMENT_MEGABYTES,
  type Cap,
  FREE_CAPS,
  hasRoom,
  isPastCap,
  limitOf,
  NeedsProError,
  type PaywallReason,
} from './utils/caps';
