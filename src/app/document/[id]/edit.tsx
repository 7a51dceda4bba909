export { EditScreen as default } from '@/features/wallet';
