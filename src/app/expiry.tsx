export { ExpiryScreen as default } from '@/features/companions';
