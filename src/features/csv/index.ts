export { CsvSettingsRows } from './components/CsvSettingsRows';
export { ImportCsvScreen } from './screens/ImportCsvScreen';
export { ImportTripsScreen } from './screens/ImportTripsScreen';
