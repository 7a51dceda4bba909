export * from './components/CompanionsSettingsRow';
export * from './hooks/useQuickActions';
export * from './screens/ExpiryScreen';
export * from './services/receiveLink';
export { companionsStep } from './services/summary';
