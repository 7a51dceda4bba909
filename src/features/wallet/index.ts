export { DocumentScreen } from './screens/DocumentScreen';
export { EditScreen } from './screens/EditScreen';
export { WalletScreen } from './screens/WalletScreen';
