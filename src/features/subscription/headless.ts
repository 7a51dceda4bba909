export * from './services/entitlementStorage';
export * from './utils/caps';
