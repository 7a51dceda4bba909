import { defineTable, insertRows, type Sql } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import type { IssuerFile, Publisher } from '../pki/readIssuerFile';
import { certificateStrings } from '../strings/certificates';
import type { ChipFacts } from '../types';

export interface PickedIssuerFile extends IssuerFile {
  fileName: string;
}

export interface SourceSummary extends Publisher {
  /** Null for a list that the first release imported. */
  fileName: string | null;
  /** By three-letter country code. */
  certificateCounts: Record<string, number>;
}

/** An imported file of certificates. */
export interface IssuerSource extends SourceSummary {
  id: string;
  importedAt: IsoInstant;
}

const sourceTable = defineTable<IssuerSource>('masterLists', {
  key: 'id',
  json: ['signer', 'certificateCounts'],
});

export function summariseFile(file: PickedIssuerFile): SourceSummary {
  const { kind, signer, signedOn, authorityFingerprint, fileName, certificatesByCountry } = file;
  const counts = [...certificatesByCountry].map(([country, { size }]) => [country, size]);
  const certificateCounts = Object.fromEntries(counts);
  return { kind, signer, signedOn, authorityFingerprint, fileName, certificateCounts };
}

/** Has the user pick a file, and reads it without trusting it yet. Gives null on cancel. */
export async function pickIssuerFile({
  tempFiles,
}: Pick<Services, 'tempFiles'>): Promise<PickedIssuerFile | null> {
  const picked = await tempFiles.pick();
  if (!picked) return null;

  try {
    const { problems } = certificateStrings;
    const { MAX_ISSUER_FILE_BYTES, readIssuerFile } = await import('../reader');
    if (picked.sizeBytes > MAX_ISSUER_FILE_BYTES) throw new UserError(problems.tooLarge);

    const result = readIssuerFile(await tempFiles.read(picked.uri));
    if (!result.ok) throw new UserError(problems[result.problem]);
    return { ...result.file, fileName: picked.name };
  } finally {
    await tempFiles.remove(picked.uri);
  }
}

/** What stays the same from one edition of a source to the next. */
function identityOf({ kind, authorityFingerprint, signer, fileName }: SourceSummary): string {
  return JSON.stringify([kind, authorityFingerprint ?? signer ?? fileName]);
}

export function findEarlierEdition(
  sources: IssuerSource[],
  summary: SourceSummary,
): IssuerSource | undefined {
  return sources.find((source) => identityOf(source) === identityOf(summary));
}

export function listIssuerSources(sql: Sql): Promise<IssuerSource[]> {
  return sourceTable.all(sql, 'ORDER BY rowid');
}

/** Replaces its earlier edition whole, so that a certificate that was withdrawn is trusted no more. */
export function importIssuerFile(
  { database, clock, random }: Pick<Services, 'database' | 'clock' | 'random'>,
  file: PickedIssuerFile,
): Promise<void> {
  const source = { ...summariseFile(file), id: random.id(), importedAt: clock.now().toISOString() };
  const rows = [...file.certificatesByCountry].map(([country, certificates]) => [
    source.id,
    country,
    JSON.stringify([...certificates]),
  ]);
  return database.transaction(async (sql) => {
    const earlier = findEarlierEdition(await listIssuerSources(sql), source);
    if (earlier) await sourceTable.remove(sql, earlier.id);
    await sourceTable.put(sql, source);
    const columns = ['listId', 'country', 'certificates'];
    await insertRows(sql, { table: 'issuerCertificates', columns, rows });
  });
}

export function removeIssuerSource(
  { database }: Pick<Services, 'database'>,
  id: string,
): Promise<void> {
  return sourceTable.remove(database, id);
}

/** A country's certificates from every source, as DER in base64. */
export async function listCertificates(sql: Sql, country: string): Promise<string[]> {
  const rows = await sql.all<{ value: string }>(
    'SELECT DISTINCT value FROM issuerCertificates, json_each(certificates) WHERE country = ?',
    [country],
  );
  return rows.map(({ value }) => value);
}

/** Whether these facts say "Signed by" on the word of a certificate that no source holds now. */
export async function hasLostIssuer(
  sql: Sql,
  { holder, issuerCertificate }: ChipFacts,
): Promise<boolean> {
  if (!issuerCertificate) return false;
  return !(await listCertificates(sql, holder.issuingCountry)).includes(issuerCertificate);
}

/** Whether the issuer is unchecked, and certificates of its country came after `checkedAt`. */
export async function mayGainIssuer(
  sql: Sql,
  { holder, issuer }: ChipFacts,
  checkedAt: IsoInstant,
): Promise<boolean> {
  if (issuer === 'signed') return false;
  return (await listIssuerSources(sql)).some(
    ({ importedAt, certificateCounts }) =>
      importedAt > checkedAt && holder.issuingCountry in certificateCounts,
  );
}
