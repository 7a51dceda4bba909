export { AppLockScreen as default } from '@/features/lock';
