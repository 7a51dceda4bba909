export * from './components/ProBadge';
export * from './components/ReadOnlyNotice';
export * from './components/SubscriptionRow';
export * from './hooks/useIsPro';
export * from './headless';
export * from './screens/PaywallScreen';
export * from './utils/openPaywall';
