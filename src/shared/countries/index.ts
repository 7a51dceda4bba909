export * from './countries';
export * from './schengen';
