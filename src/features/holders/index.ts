export { holdersQuery, useHolder, useHolders } from './hooks/useHolders';
export type { Holder } from './types';
export { firstName, holderName, possessives } from './utils/holderNames';
