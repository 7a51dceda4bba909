export * from './database';
export * from './insertRows';
export * from './migrate';
export * from './preferences';
export * from './table';
