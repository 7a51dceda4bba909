export { NewVisitScreen as default } from '@/features/visits';
