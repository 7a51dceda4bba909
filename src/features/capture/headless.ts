export { boxAround, findZoneBox, toRows, withMargin } from './mrz/geometry';
export { readMrz } from './mrz/readMrz';
export { marksFor } from './utils/drafts';
export { type MrzReading, parseMrz } from './mrz/parseMrz';
export { MAX_PHOTO_SIDE, readImage } from './mrz/readImage';
export type { ImageReading } from './mrz/readZone';
export { readPhoto } from './services/readPhoto';
