import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { defineTable, type Sql } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import type { MasterList } from '../pki/readMasterList';
import { strings } from '../strings';
import type { ChipFacts } from '../types';

export interface MasterListSummary extends Pick<
  MasterList,
  'signer' | 'signedOn' | 'authorityFingerprint'
> {
  /** By three-letter country code. */
  certificateCounts: Record<string, number>;
}

export interface ImportedList extends MasterListSummary {
  id: string;
  importedAt: IsoInstant;
}

interface CountryCertificates {
  country: string;
  listId: string;
  /** DER, in base64. */
  certificates: string[];
}

const ONLY_LIST = 'current';

const listTable = defineTable<ImportedList>('masterLists', {
  key: 'id',
  json: ['signer', 'certificateCounts'],
});
const certificateTable = defineTable<CountryCertificates>('issuerCertificates', {
  key: 'country',
  json: ['certificates'],
});

export function summariseList(list: MasterList): MasterListSummary {
  const { signer, signedOn, authorityFingerprint, certificatesByCountry } = list;
  const counts = [...certificatesByCountry].map(([country, { length }]) => [country, length]);
  return { signer, signedOn, authorityFingerprint, certificateCounts: Object.fromEntries(counts) };
}

/** Has the user pick a `.ml` file, and reads it without trusting it yet. Gives null on cancel. */
export async function pickMasterList({
  tempFiles,
}: Pick<Services, 'tempFiles'>): Promise<MasterList | null> {
  const picked = await tempFiles.pick();
  if (!picked) return null;

  try {
    const { problems } = strings.certificates;
    const { MAX_MASTER_LIST_BYTES, readMasterList } = await import('../reader');
    if (picked.sizeBytes > MAX_MASTER_LIST_BYTES) throw new UserError(problems.tooLarge);

    const result = readMasterList(await tempFiles.read(picked.uri));
    if (!result.ok) throw new UserError(problems[result.problem]);
    return result.list;
  } finally {
    await tempFiles.remove(picked.uri);
  }
}

/** Replaces the last list whole, so that a certificate its publisher withdrew is trusted no more. */
export function importMasterList(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  list: MasterList,
): Promise<void> {
  const importedAt = clock.now().toISOString();
  const countries = [...list.certificatesByCountry].map(([country, certificates]) => ({
    country,
    listId: ONLY_LIST,
    certificates: certificates.map((certificate) => toBase64(certificate)),
  }));
  return database.transaction(async (sql) => {
    await listTable.remove(sql, ONLY_LIST);
    await listTable.put(sql, { ...summariseList(list), id: ONLY_LIST, importedAt });
    await certificateTable.putAll(sql, countries);
  });
}

export function removeMasterList({ database }: Pick<Services, 'database'>): Promise<void> {
  return listTable.remove(database, ONLY_LIST);
}

export function findMasterList(sql: Sql): Promise<ImportedList | null> {
  return listTable.find(sql, ONLY_LIST);
}

export async function listCertificates(sql: Sql, country: string): Promise<Uint8Array[]> {
  const stored = await certificateTable.find(sql, country);
  return stored?.certificates.map((certificate) => fromBase64(certificate)) ?? [];
}

/** Whether these facts say "Signed by" on the word of a certificate that is no longer held. */
export async function hasLostIssuer(
  sql: Sql,
  { holder, issuerCertificate }: ChipFacts,
): Promise<boolean> {
  if (!issuerCertificate) return false;
  const stored = await certificateTable.find(sql, holder.issuingCountry);
  return !stored?.certificates.includes(issuerCertificate);
}
