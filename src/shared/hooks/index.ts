export * from './useAnnouncement';
export * from './useCopy';
export * from './useFormField';
export { useIsShortScreen } from './useIsShortScreen';
export * from './useLeaveGuard';
export * from './useToday';
