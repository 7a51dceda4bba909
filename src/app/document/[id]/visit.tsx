export { NewVisitOnDocumentScreen as default } from '@/features/visits';
