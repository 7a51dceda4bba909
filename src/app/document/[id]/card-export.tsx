export { ExportCardScreen as default } from '@/features/verified-cards';
