export { ImportCsvScreen as default } from '@/features/csv';
