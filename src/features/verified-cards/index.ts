export { VerifiedCardRow } from './components/VerifiedCardRow';
export { CardScreen } from './screens/CardScreen';
export { ExportCardScreen } from './screens/ExportCardScreen';
