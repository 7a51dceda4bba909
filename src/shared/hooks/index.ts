export * from './useAnnouncement';
export * from './useCopy';
export * from './useFormField';
export * from './useLeaveGuard';
export * from './useToday';
