export { fillFromPages } from './services/fillFromPages';
