export { RecoveryKeyScreen as default } from '@/features/backup';
