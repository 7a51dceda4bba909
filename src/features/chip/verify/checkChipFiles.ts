import { ChipDataError, UnsupportedError } from '../ber/errors';
import { DATA_GROUP } from '../files/chipFiles';
import { covers, readSecurityObject } from '../files/securityObject';
import { signatureHolds } from '../pki/signedData';

/** `unsupported` says nothing against the passport: this reader cannot check its kind. */
export type ChipFilesProblem = 'altered' | 'malformed' | 'unsupported';

/** `detail` names the cause in technical words. */
export type ChipFilesCheck =
  { intact: true } | { intact: false; problem: ChipFilesProblem; detail: string };

function findAlteration(sod: Uint8Array, dataGroups: Record<number, Uint8Array>): string | null {
  const securityObject = readSecurityObject(sod);
  const { signedData, digests } = securityObject;
  // A chip key that the issuer did not sign alters nothing, since it is never trusted.
  const groups = Object.keys(dataGroups)
    .map(Number)
    .filter((group) => group !== DATA_GROUP.chipKey || digests.has(group));
  if (groups.length === 0) throw new ChipDataError('There is no data group to check.');

  for (const group of groups) {
    if (!digests.has(group)) return `EF.SOD does not cover DG${group}.`;
    if (!covers(securityObject, group, dataGroups[group])) {
      return `DG${group} does not match its hash.`;
    }
  }
  return signatureHolds(signedData) ? null : 'The signature of EF.SOD does not hold.';
}

/**
 * Passive Authentication (ICAO 9303-11 §5.1) up to the signer: each data group matches its hash,
 * and the hashes match their signature. `checkIssuer` says whose signature that is.
 */
export function checkChipFiles(
  sod: Uint8Array,
  dataGroups: Record<number, Uint8Array>,
): ChipFilesCheck {
  try {
    const detail = findAlteration(sod, dataGroups);
    return detail ? { intact: false, problem: 'altered', detail } : { intact: true };
  } catch (error) {
    if (!(error instanceof ChipDataError)) throw error;
    const problem = error instanceof UnsupportedError ? 'unsupported' : 'malformed';
    return { intact: false, problem, detail: error.message };
  }
}
