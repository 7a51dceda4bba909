import { equalBytes } from '@noble/curves/utils.js';

import { documentTable, type TravelDocument } from '@/features/documents/headless';
import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { fileTable, type NamedFiles, readKeptFiles, readTable, toNamedFiles } from './keptReads';
import { strings } from '../strings';
import type { ChipFacts, VerifiedRead } from '../types';
import { opensSameChip } from '../utils/chipAccess';
import { marksLeftBy } from '../utils/differences';

type Storage = Pick<Services, 'database' | 'files'>;

/** What is kept of a read. */
interface Evidence extends Pick<ChipFacts, 'originalChip'> {
  chipFiles: NamedFiles;
  portrait: Uint8Array | null;
}

/** Null unless an earlier read is kept, with a portrait, and all its files still open. */
async function findEarlierEvidence(
  services: Storage,
  documentId: string,
): Promise<Evidence | null> {
  const photoPath = (await documentTable.find(services.database, documentId))?.chipPhotoPath;
  const kept = await readTable.find(services.database, documentId);
  if (!photoPath || !kept) return null;
  try {
    const chipFiles = await readKeptFiles(services, documentId);
    const portrait = await services.files.read(photoPath);
    return { chipFiles, portrait, originalChip: kept.originalChip };
  } catch {
    return null;
  }
}

/**
 * A read without a portrait does not cost the holder the one that an earlier read gave. Null when
 * that read stays as it is, with its own time: another chip says nothing of the one that was read.
 */
async function chooseEvidence(services: Storage, read: VerifiedRead): Promise<Evidence | null> {
  const { passport, files, portrait, facts } = read;
  const latest = { chipFiles: toNamedFiles(files), portrait, originalChip: facts.originalChip };
  const earlier = portrait ? null : await findEarlierEvidence(services, passport.id);
  if (!earlier) return latest;

  // A card's portrait must be one that its EF.SOD covers, so two chips' files are never mixed.
  const isSameChip = equalBytes(earlier.chipFiles.SOD, files.sod);
  if (!isSameChip) return earlier.originalChip === 'notChecked' ? latest : null;
  const chipFiles = { ...earlier.chipFiles, ...latest.chipFiles };
  return { ...latest, chipFiles, portrait: earlier.portrait };
}

function verifiedFields(
  record: TravelDocument,
  { holder, readAt }: ChipFacts,
): Partial<TravelDocument> {
  const reviewMarks = marksLeftBy(record, holder);
  const needsReview = Object.keys(reviewMarks).length > 0;
  return { nfcVerified: true, nfcVerifiedAt: readAt, updatedAt: readAt, reviewMarks, needsReview };
}

/** Marks the passport verified, and keeps its photo and files sealed in place of any earlier ones. */
export async function keepRead(services: Storage, read: VerifiedRead): Promise<void> {
  const { database, files } = services;
  if (!(await readIsPro(database))) throw new NeedsProError('keepChipRead');

  const evidence = await chooseEvidence(services, read);
  if (!evidence) return;

  const documentId = read.passport.id;
  const { chipFiles, portrait, originalChip } = evidence;
  const chipPhotoPath = portrait && (await files.save(portrait));
  const fileRows = await Promise.all(
    Object.entries(chipFiles).map(async ([name, bytes]) => ({
      path: await files.save(bytes),
      documentId,
      name,
    })),
  );

  await database.transaction(async (sql) => {
    const stored = await documentTable.find(sql, documentId);
    if (!stored || !opensSameChip(stored, read.passport))
      throw new UserError(strings.recordChanged);

    await documentTable.update(sql, documentId, {
      ...verifiedFields(stored, read.facts),
      chipPhotoPath,
    });
    await readTable.put(sql, { documentId, originalChip });
    await sql.run('DELETE FROM chipFiles WHERE documentId = ?', [documentId]);
    await fileTable.putAll(sql, fileRows);
  });
}
