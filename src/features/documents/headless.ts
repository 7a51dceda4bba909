export * from './schema';
export * from './services/documentStorage';
export type * from './types';
export * from './utils/changes';
export * from './utils/duplicates';
export * from './utils/labels';
export * from './utils/records';
export * from './utils/status';
export * from './utils/visas';
