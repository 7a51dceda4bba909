export * from './components/ShareRow';
export { revokeLinksStep } from './hooks/useLiveLinks';
export * from './screens/ShareScreen';
