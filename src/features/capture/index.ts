export * from './components/SmartFillSettingsRow';
export * from './screens/ImportPhotoScreen';
export * from './screens/ScanScreen';
export * from './screens/SmartFillScreen';
