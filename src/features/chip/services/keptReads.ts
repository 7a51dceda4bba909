import { documentTable } from '@/features/documents/headless';
import { defineTable } from '@/lib/database';
import type { Services } from '@/lib/services';

import type { ChipFiles } from '../files/chipFiles';
import type { ChipFacts, OriginalChip, ReadSummary } from '../types';
import { loadHolder, readFacts } from './readFacts';

type Storage = Pick<Services, 'database' | 'files'>;

/** A chip's files by the names that they are kept under: SOD, DG1, DG2, DG14 and DG15. */
export type NamedFiles = Record<string, Uint8Array>;

// When an edit resets a document's verification, a trigger in the migration empties both tables.
export const readTable = defineTable<{ documentId: string; originalChip: OriginalChip }>(
  'chipReads',
  { key: 'documentId' },
);
export const fileTable = defineTable<{ path: string; documentId: string; name: string }>(
  'chipFiles',
  {
    key: 'path',
  },
);

const GROUP_PREFIX = 'DG';

export function toNamedFiles({ sod, dataGroups }: ChipFiles): NamedFiles {
  const groups = Object.entries(dataGroups).map(([group, bytes]) => [GROUP_PREFIX + group, bytes]);
  return { SOD: sod, ...Object.fromEntries(groups) };
}

function fromNamedFiles({ SOD: sod, ...named }: NamedFiles): ChipFiles {
  const groups = Object.entries(named).map(([name, bytes]) => [
    name.slice(GROUP_PREFIX.length),
    bytes,
  ]);
  return { sod, dataGroups: Object.fromEntries(groups) };
}

/** Rejects when a file is missing or damaged. */
export async function readKeptFiles(
  { database, files }: Storage,
  documentId: string,
): Promise<NamedFiles> {
  const rows = await fileTable.all(database, 'WHERE documentId = ?', [documentId]);
  const entries = rows.map(async ({ name, path }) => [name, await files.read(path)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Null when it was not kept, or no longer opens. */
async function readKeptFile(
  { database, files }: Storage,
  documentId: string,
  name: string,
): Promise<Uint8Array | null> {
  const clause = 'WHERE documentId = ? AND name = ?';
  const [row] = await fileTable.all(database, clause, [documentId, name]);
  return row ? files.read(row.path).catch(() => null) : null;
}

async function hasUnreadDg14(services: Storage, documentId: string): Promise<boolean> {
  const sod = await readKeptFile(services, documentId, 'SOD');
  if (!sod || (await readKeptFile(services, documentId, 'DG14'))) return false;
  const { DATA_GROUP, nullIfUnreadable, readSecurityObject } = await import('../reader');
  const securityObject = nullIfUnreadable(() => readSecurityObject(sod));
  return securityObject?.digests.has(DATA_GROUP.securityInfos) ?? false;
}

/** What the kept read says, without checking its signature again. Null when there is none. */
export async function findKeptRead(
  services: Storage,
  documentId: string,
): Promise<ReadSummary | null> {
  const kept = await readTable.find(services.database, documentId);
  if (!kept) return null;
  const document = await documentTable.find(services.database, documentId);
  const dg1 = await readKeptFile(services, documentId, 'DG1');
  if (!document?.nfcVerifiedAt || !dg1) return null;

  const readAt = document.nfcVerifiedAt;
  const holder = await loadHolder(dg1, readAt, document.birthDate);
  const wasNotTried =
    kept.originalChip === 'notOffered' && (await hasUnreadDg14(services, documentId));
  return holder && { holder, readAt, originalChip: wasNotTried ? 'notTried' : kept.originalChip };
}

/** Checks the kept files afresh. Gives null when there are none, or they no longer hold. */
export async function checkKeptRead(
  services: Storage,
  documentId: string,
): Promise<ChipFacts | null> {
  const summary = await findKeptRead(services, documentId);
  const named = await readKeptFiles(services, documentId).catch(() => null);
  return summary && named && readFacts(services.database, fromNamedFiles(named), summary);
}
