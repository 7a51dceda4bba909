export { VisaFreeScreen as default } from '@/features/visits';
