export { VisaFreeRuleScreen as default } from '@/features/visits';
