export * from './components/AfterUnlock';
export * from './components/AppLockRow';
export * from './components/LockGate';
export { appLockQuery } from './hooks/useAppLock';
export { useIsLocked } from './hooks/useIsLocked';
export * from './headless';
export * from './screens/AppLockScreen';
export * from './screens/PinScreen';
