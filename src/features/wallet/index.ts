export * from './screens/DocumentScreen';
export * from './screens/WalletScreen';
