export { AfterUnlock } from './components/AfterUnlock';
export { AppLockRow } from './components/AppLockRow';
export { LockGate } from './components/LockGate';
export { appLockQuery } from './hooks/useAppLock';
export { useIsLocked } from './hooks/useIsLocked';
export { AppLockScreen } from './screens/AppLockScreen';
export { PinScreen } from './screens/PinScreen';
