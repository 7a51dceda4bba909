export { ReviewScreen as default } from '@/features/documents';
