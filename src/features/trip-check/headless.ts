export type { Trip, TripCheck, Verdict } from './types';
export { checkTrip } from './utils/checkTrip';
