export { extractFields } from './extractFields';
export { combineResults, fillGaps } from './results';
export * from './schema';
export { isAamva } from './sources/aamva';
export type { Card, CardSide, SmartFillResult } from './types';
