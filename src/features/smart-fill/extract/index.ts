export { isLicenceBarcode } from './barcode/readLicenceBarcode';
export { extractFields } from './extractFields';
export { findPrint, type Look, partInPixels } from './findPrint';
export { crossCheck, mergeReadings } from './merge';
export { NORTH_AMERICA } from './print/fieldNumbers';
export { tiltOf } from './print/tidyLines';
export { confidenceOf, isSureOf } from './reading';
export { LARGEST_IMAGE_MEGABYTES, LARGEST_IMAGE_MEGAPIXELS, readingSchema } from './schema';
export type { Page, Reading } from './types';
