export { markLost, markReplaced } from './services/replacementStorage';
