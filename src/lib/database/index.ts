export * from './database';
export * from './migrate';
export * from './preferences';
export * from './table';
