export * from './components/CsvSettingsRows';
export * from './screens/ImportCsvScreen';
