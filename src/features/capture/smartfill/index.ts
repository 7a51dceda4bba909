export { extractFields } from './extractFields';
export { combineResults } from './results';
export * from './schema';
export type { Card, CardSide, SmartFillResult } from './types';
