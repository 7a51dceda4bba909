export { LONGEST_PROFILE_NAME } from './schema';
export {
  addProfile,
  deleteProfile,
  ensureFirstProfile,
  listProfiles,
  newProfile,
  profileTable,
} from './services/profileStorage';
export type { Profile, ProfileInput } from './types';
export { findProfileNamed, possessive } from './utils/profileNames';
