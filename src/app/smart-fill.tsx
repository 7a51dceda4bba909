export { SmartFillScreen as default } from '@/features/capture';
