export type { Trip } from './types';
export { checkTrip } from './utils/checkTrip';
