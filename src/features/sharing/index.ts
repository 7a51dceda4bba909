export { PendingRevokesBanner } from './components/PendingRevokesBanner';
export { RevokeRetries } from './components/RevokeRetries';
export { ShareRow } from './components/ShareRow';
export { useLinkWarnings, usePendingRevokeCount } from './hooks/useLinks';
export { ShareScreen } from './screens/ShareScreen';
export { shareLinksStep } from './services/catchUpLinks';
