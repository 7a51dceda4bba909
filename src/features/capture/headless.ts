export { type MrzReading, parseMrz } from './mrz/parseMrz';
export { MAX_PHOTO_SIDE, readImage } from './mrz/readImage';
export { readPhoto } from './services/readPhoto';
export { marksFor } from './utils/drafts';
