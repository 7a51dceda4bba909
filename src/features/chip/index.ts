export * from './components/ChecksSection';
export * from './components/ChipRow';
export * from './components/IssuerCertificatesRow';
export * from './hooks/useMasterList';
export * from './hooks/useNfcAvailability';
export * from './headless';
export * from './screens/ChipScreen';
export * from './screens/IssuerCertificatesScreen';
