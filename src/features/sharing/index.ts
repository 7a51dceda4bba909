export { PendingRevokesNotice } from './components/PendingRevokesNotice';
export { RevokeRetries } from './components/RevokeRetries';
export { ShareRow } from './components/ShareRow';
export { useLinkWarnings } from './hooks/useLinks';
export { ShareScreen } from './screens/ShareScreen';
export { shareLinksStep } from './services/catchUpLinks';
