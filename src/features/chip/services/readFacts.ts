import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Sql } from '@/lib/database';
import { type IsoDate, type IsoInstant, toIsoDate } from '@/lib/dates';

import type { ChipFiles } from '../files/chipFiles';
import type { ChipHolder } from '../files/readHolder';
import type { ChipFacts, ReadSummary, VerifiedRead } from '../types';
import { hasLostIssuer, listCertificates, mayGainIssuer } from './issuerSources';

/** Loads no cipher or curve, so it is quick enough for Document Detail. */
export async function loadHolder(
  dg1: Uint8Array,
  readAt: IsoInstant,
  recordedBirthDate: IsoDate | null,
): Promise<ChipHolder | null> {
  const { readHolder } = await import('../files/readHolder');
  return readHolder(dg1, toIsoDate(new Date(readAt)), recordedBirthDate);
}

/** Checks the signer against the certificates held now. Gives null for files that are not intact. */
export async function readFacts(
  sql: Sql,
  files: ChipFiles,
  summary: ReadSummary,
): Promise<ChipFacts | null> {
  const { checkIssuer } = await import('../reader');
  const certificates = await listCertificates(sql, summary.holder.issuingCountry);
  const check = checkIssuer(
    files,
    certificates.map((certificate) => fromBase64(certificate)),
  );
  if (check.status === 'signed') {
    return { ...summary, issuer: 'signed', issuerCertificate: toBase64(check.certificate) };
  }
  if (check.reason === 'notIntact') return null;
  return { ...summary, issuer: check.reason, issuerCertificate: null };
}

/** Gives null unless the issuer's certificates changed since, as the check is slow on a phone. */
export async function recheckIssuer(
  sql: Sql,
  { files, facts }: VerifiedRead,
): Promise<ChipFacts | null> {
  const mayDiffer =
    (await mayGainIssuer(sql, facts, facts.readAt)) || (await hasLostIssuer(sql, facts));
  return mayDiffer ? readFacts(sql, files, facts) : null;
}
