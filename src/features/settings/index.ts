export { NewPhoneScreen } from './screens/NewPhoneScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
