export * from './screens/TripCheckScreen';
