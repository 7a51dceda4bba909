export * from './components/VerifiedCardRow';
export * from './screens/CardScreen';
export * from './screens/ExportCardScreen';
