export { receiveLink as redirectSystemPath } from '@/features/voice-and-watch';
