export { ShareScreen as default } from '@/features/sharing';
