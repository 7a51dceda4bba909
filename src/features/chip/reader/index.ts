// Curves and ciphers are slow to set up, so the app reaches this file only by a lazy import().
export { nullIfUnreadable } from '../ber/errors';
export { DATA_GROUP } from '../files/chipFiles';
export { readSecurityObject } from '../files/securityObject';
export { readIssuerFile } from '../pki/readIssuerFile';
export { MAX_ISSUER_FILE_BYTES } from '../pki/unpackIssuerFile';
export { decodePortrait } from '../portrait/decodePortrait';
export { checkChipFiles } from '../verify/checkChipFiles';
export { checkIssuer } from '../verify/checkIssuer';
export { matchesAccess } from '../verify/matchesAccess';
export { readChip } from './readChip';
