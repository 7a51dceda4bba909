export { ImportTripsScreen as default } from '@/features/csv';
