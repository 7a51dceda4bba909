export { ProtectionScreen as default } from '@/features/protection';
