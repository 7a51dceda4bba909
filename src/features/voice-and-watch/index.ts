export * from './components/VoiceAndWatchSettingsRow';
export * from './hooks/useQuickActions';
export * from './screens/ExpiryScreen';
export * from './services/receiveLink';
export { voiceAndWatchStep } from './services/summary';
