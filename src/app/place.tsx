export { PlaceScreen as default } from '@/features/visits';
