export { VoiceAndWatchSettingsRow } from './components/VoiceAndWatchSettingsRow';
export { useQuickActions } from './hooks/useQuickActions';
export { ExpiryScreen } from './screens/ExpiryScreen';
export { receiveLink } from './services/receiveLink';
export { voiceAndWatchStep } from './services/summary';
