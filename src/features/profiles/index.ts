export { ProfileField } from './components/ProfileField';
export { ProfileSettingsRows } from './components/ProfileSettingsRows';
export { ProfileSwitcher } from './components/ProfileSwitcher';
export { ensureFirstProfile, profileTable } from './headless';
export {
  profilesQuery,
  selectProfile,
  useCurrentProfile,
  useProfile,
  useProfiles,
  useSelectedProfile,
} from './hooks/useProfiles';
export { ProfilesScreen } from './screens/ProfilesScreen';
