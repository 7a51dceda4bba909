export { ImportPdfScreen as default } from '@/features/pdf-import';
