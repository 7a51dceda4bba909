export { ExpiryScreen as default } from '@/features/voice-and-watch';
