import { checkChipFiles } from './checkChipFiles';
import { type ChipFiles, DATA_GROUP } from '../files/chipFiles';
import { readChipMrz } from '../files/readHolder';
import { readSecurityObject } from '../files/securityObject';
import { findAuthority, readCertificates } from '../pki/certificate';

/** `notChecked` is no failure: a master list may lack a country, or be older than the passport. */
export type IssuerCheck =
  | { status: 'signed'; certificate: Uint8Array }
  | { status: 'notChecked'; reason: 'notIntact' | 'noCertificates' | 'unknownSigner' };

/**
 * Whether the files' signer was certified by the country that DG1 names as issuer. Certificates of
 * other countries are ignored, so that no state can vouch for another's passports.
 */
export function checkIssuer(
  { sod, dataGroups }: ChipFiles,
  issuerCertificates: Uint8Array[],
): IssuerCheck {
  if (!checkChipFiles(sod, dataGroups).intact) return { status: 'notChecked', reason: 'notIntact' };

  const country = readChipMrz(dataGroups[DATA_GROUP.mrz]).issuingCountry;
  const authorities = readCertificates(issuerCertificates).filter(
    ({ subject }) => subject.country === country,
  );
  if (authorities.length === 0) return { status: 'notChecked', reason: 'noCertificates' };

  const authority = findAuthority(readSecurityObject(sod).signedData.signer, authorities);
  if (!authority) return { status: 'notChecked', reason: 'unknownSigner' };
  return { status: 'signed', certificate: authority.encoded };
}
