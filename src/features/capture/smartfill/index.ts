export { extractFields } from './extractFields';
export * from './schema';
export type { Card, CardSide, SmartFillResult } from './types';
