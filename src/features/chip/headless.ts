export { hasLostIssuer } from './services/issuerCertificates';
export { checkKeptRead, readKeptFiles } from './services/keptReads';
export type { ChipFacts } from './types';
export * from './utils/describeChecks';
export * from './utils/formatFingerprint';
