export { type AppLock, readAppLock } from './services/lockStorage';
