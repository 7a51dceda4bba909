export { LostRow } from './components/LostRow';
export { ReplacedRow } from './components/ReplacedRow';
export { ReplacementNotices } from './components/ReplacementNotices';
export { RenewedScreen } from './screens/RenewedScreen';
export { ReviewNewDocumentScreen } from './screens/ReviewNewDocumentScreen';
