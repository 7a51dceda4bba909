export { CHIP_SCENARIOS } from './scenarios';
export { createSimulatedTransport, type SimulatedTransport } from './simulatedTransport';
export { testIssuerCertificate, testMasterList } from './issuer/testIssuer';
export type { ChipBehaviour, Holder, SimulatedPassport } from './types';
