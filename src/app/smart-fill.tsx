export { SmartFillScreen as default } from '@/features/smart-fill';
