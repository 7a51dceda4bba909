export { ImportPdfScreen } from './screens/ImportPdfScreen';
