export { PinScreen as default } from '@/features/lock';
