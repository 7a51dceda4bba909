export { SmartFillSettingsRow } from './components/SmartFillSettingsRow';
export { SmartFillScreen } from './screens/SmartFillScreen';
export { fillFromPages } from './services/fillFromPages';
