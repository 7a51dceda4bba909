export { DocumentScreen as default } from '@/features/wallet';
