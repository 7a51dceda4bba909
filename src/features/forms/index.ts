export { FieldsToCopy } from './components/FieldsToCopy';
export { FormsScreen } from './screens/FormsScreen';
