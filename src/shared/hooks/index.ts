export * from './useCopy';
export * from './useLeaveGuard';
export * from './useToday';
