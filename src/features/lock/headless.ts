export { readAppLock } from './services/lockStorage';
