export { holderName } from '@/features/holders/headless';

export * from './schema';
export { NEW_HOLDER, placeNewDocument } from './services/documentHolders';
export * from './services/documentStorage';
export type * from './types';
export * from './utils/changes';
export * from './utils/duplicates';
export * from './utils/labels';
export { byId, type DocumentLife, type Ending, type LifeFacts, lifeOf } from './utils/life';
export * from './utils/records';
export { couldRenew } from './utils/renewals';
export * from './utils/status';
export { mergedDocument } from './utils/updates';
export * from './utils/visas';
