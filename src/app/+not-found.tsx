export { UnknownLinkScreen as default } from '@/root/screens/UnknownLinkScreen';
