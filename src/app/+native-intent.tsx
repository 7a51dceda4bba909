export { receiveLink as redirectSystemPath } from '@/features/companions';
