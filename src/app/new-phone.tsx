export { NewPhoneScreen as default } from '@/features/settings';
