export { ScanScreen as default } from '@/features/capture';
