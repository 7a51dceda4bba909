export { SmartFillSettingsRow } from './components/SmartFillSettingsRow';
export { SmartFillScreen } from './screens/SmartFillScreen';
