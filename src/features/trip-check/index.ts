export { TripCheckScreen } from './screens/TripCheckScreen';
