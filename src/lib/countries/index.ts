export * from './countries';
export * from './schengen';
export * from './searchCountries';
