export * from './calendar';
export * from './centuries';
export * from './format';
export * from './monthNames';
