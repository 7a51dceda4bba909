export * from './schema';
export * from './services/profileStorage';
export type * from './types';
export * from './utils/profileNames';
