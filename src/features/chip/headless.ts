export { hasLostIssuer, mayGainIssuer } from './services/issuerSources';
export { checkKeptRead, findKeptRead, readKeptFiles } from './services/keptReads';
export type { ChipFacts, ReadSummary } from './types';
export { describeChecks } from './utils/describeChecks';
export { formatFingerprint } from './utils/formatFingerprint';
