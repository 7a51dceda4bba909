export { ReviewNewDocumentScreen as default } from '@/features/replacement';
