export { CardScreen as default } from '@/features/verified-cards';
