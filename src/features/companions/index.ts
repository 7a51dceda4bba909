export * from './components/CompanionsSettingsRow';
export * from './hooks/useQuickActions';
export * from './screens/ExpiryScreen';
export { companionsStep } from './services/summary';
export * from './utils/routeForLink';
