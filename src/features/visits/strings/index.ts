export * from './ees';
export * from './stays';
export * from './visits';
