export type { Searchable } from './types';
export { searchDocuments } from './utils/searchDocuments';
