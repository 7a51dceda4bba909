export { VisitsScreen as default } from '@/features/visits';
