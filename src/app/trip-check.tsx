export { TripCheckScreen as default } from '@/features/trip-check';
