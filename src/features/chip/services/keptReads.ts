import {
  documentTable,
  losesVerification,
  type TravelDocument,
} from '@/features/documents/headless';
import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import type { ChipFiles } from '../files/chipFiles';
import { strings } from '../strings';
import type { ChipFacts, VerifiedRead } from '../types';
import { readFacts } from './readFacts';

type Storage = Pick<Services, 'database' | 'files'>;

/** A chip's files by the names that they are kept under: SOD, DG1, DG2 and DG15. */
type NamedFiles = Record<string, Uint8Array>;

// When an edit resets a document's verification, a trigger in the migration empties both tables.
const readTable = defineTable<{ documentId: string } & Pick<ChipFacts, 'originalChip'>>(
  'chipReads',
  { key: 'documentId' },
);
const fileTable = defineTable<{ path: string; documentId: string; name: string }>('chipFiles', {
  key: 'path',
});

const GROUP_PREFIX = 'DG';

function toNamedFiles({ sod, dataGroups }: ChipFiles): NamedFiles {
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

/** Marks the passport verified, and keeps its photo and files sealed in place of any earlier ones. */
export async function keepRead({ database, files }: Storage, read: VerifiedRead): Promise<void> {
  if (!(await readIsPro(database))) throw new NeedsProError('keepChipRead');

  const documentId = read.passport.id;
  const { readAt, originalChip } = read.facts;
  const chipPhotoPath = read.portrait && (await files.save(read.portrait));
  const verification = { nfcVerified: true, nfcVerifiedAt: readAt, chipPhotoPath };
  const fileRows = await Promise.all(
    Object.entries(toNamedFiles(read.files)).map(async ([name, bytes]) => ({
      path: await files.save(bytes),
      documentId,
      name,
    })),
  );

  await database.transaction(async (sql) => {
    const stored = await documentTable.find(sql, documentId);
    if (!stored || losesVerification({ ...read.passport, ...verification }, stored)) {
      throw new UserError(strings.recordChanged);
    }
    const reviewed = { needsReview: false, reviewMarks: {}, updatedAt: readAt };
    await documentTable.update(sql, documentId, { ...verification, ...reviewed });
    await readTable.put(sql, { documentId, originalChip });
    await sql.run('DELETE FROM chipFiles WHERE documentId = ?', [documentId]);
    await fileTable.putAll(sql, fileRows);
  });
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

/** Checks the kept files afresh. Gives null when there are none, or they no longer hold. */
export async function checkKeptRead(
  services: Storage,
  { id, nfcVerifiedAt: readAt }: TravelDocument,
): Promise<ChipFacts | null> {
  const kept = await readTable.find(services.database, id);
  const named = await readKeptFiles(services, id).catch(() => null);
  if (!kept || !named || readAt === null) return null;
  return readFacts(services.database, fromNamedFiles(named), { ...kept, readAt });
}
