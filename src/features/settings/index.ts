export * from './screens/PrivacyScreen';
export * from './screens/SettingsScreen';
