export { VisaRuleScreen as default } from '@/features/visits';
