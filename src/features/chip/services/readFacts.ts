import { toBase64 } from '@exodus/bytes/base64.js';

import type { Sql } from '@/lib/database';
import { toIsoDate } from '@/lib/dates';

import type { ChipFiles } from '../files/chipFiles';
import type { ChipFacts, VerifiedRead } from '../types';
import { findMasterList, listCertificates } from './issuerCertificates';

/** Checks the signer against the certificates held now. Gives null for files that are not intact. */
export async function readFacts(
  sql: Sql,
  files: ChipFiles,
  { readAt, originalChip }: Pick<ChipFacts, 'readAt' | 'originalChip'>,
): Promise<ChipFacts | null> {
  const { checkIssuer, DATA_GROUP, nullIfUnreadable, readHolder } = await import('../reader');
  const readOn = toIsoDate(new Date(readAt));
  const holder = nullIfUnreadable(() => readHolder(files.dataGroups[DATA_GROUP.mrz], readOn));
  if (!holder) return null;

  const check = checkIssuer(files, await listCertificates(sql, holder.issuingCountry));
  const facts = { holder, readAt, originalChip };
  if (check.status === 'signed') {
    return { ...facts, issuer: 'signed', issuerCertificate: toBase64(check.certificate) };
  }
  if (check.reason === 'notIntact') return null;
  return { ...facts, issuer: check.reason, issuerCertificate: null };
}

/** Gives null unless certificates were imported after the read, since the check is slow on a phone. */
export async function recheckIssuer(
  sql: Sql,
  { files, facts }: VerifiedRead,
): Promise<ChipFacts | null> {
  const list = await findMasterList(sql);
  return list && list.importedAt > facts.readAt ? readFacts(sql, files, facts) : null;
}
