export { ChipScreen as default } from '@/features/chip';
