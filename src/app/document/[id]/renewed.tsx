export { RenewedScreen as default } from '@/features/handover';
