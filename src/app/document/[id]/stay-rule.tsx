export { StayRuleScreen as default } from '@/features/visits';
