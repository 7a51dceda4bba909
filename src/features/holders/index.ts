export { OwnProfilesOffer, useIsOfferingProfiles } from './components/OwnProfilesOffer';
export { holdersQuery, useHolder, useHolders } from './hooks/useHolders';
export { ProfilesAndPeopleScreen } from './screens/ProfilesAndPeopleScreen';
export type { Holder } from './types';
export { confirmSamePerson } from './utils/confirmSamePerson';
export { firstName, holderLabels, holderName, possessives } from './utils/holderNames';
