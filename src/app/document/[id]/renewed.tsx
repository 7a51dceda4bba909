export { RenewedScreen as default } from '@/features/replacement';
