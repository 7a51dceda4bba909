// Curves and ciphers are slow to set up, so the app reaches this file only by a lazy import().
export { nullIfUnreadable } from '../ber/errors';
export { DATA_GROUP } from '../files/chipFiles';
export { readHolder } from '../files/readHolder';
export { MAX_MASTER_LIST_BYTES, readMasterList } from '../pki/readMasterList';
export { decodePortrait } from '../portrait/decodePortrait';
export { checkChipFiles } from '../verify/checkChipFiles';
export { checkIssuer } from '../verify/checkIssuer';
export { compareWithRecord } from '../verify/compareWithRecord';
export { readChip } from './readChip';
