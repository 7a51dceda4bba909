export { EditVisitScreen as default } from '@/features/visits';
