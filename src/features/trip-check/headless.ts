export { checkTrip } from './utils/checkTrip';
