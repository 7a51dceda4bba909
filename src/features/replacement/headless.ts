export { markLost } from './services/lossStorage';
export { markReplaced } from './services/replacementStorage';
