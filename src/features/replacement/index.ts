export * from './components/HandoverNotices';
export * from './screens/RenewedScreen';
