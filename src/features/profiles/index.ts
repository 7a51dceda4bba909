export * from './components/ProfileField';
export * from './components/ProfileSettingsRows';
export * from './components/ProfileSwitcher';
export * from './hooks/useProfiles';
export * from './headless';
export * from './screens/ProfilesScreen';
