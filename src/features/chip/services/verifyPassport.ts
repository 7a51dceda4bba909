import type { TravelDocument } from '@/features/documents/headless';
import type { Services } from '@/lib/services';

import { readFacts } from './readFacts';
import type { ChipAccess } from '../access/accessKey';
import type { ChipRead, ReadChipOptions } from '../reader/types';
import type { ReadFailure, ReadOutcome } from '../types';
import { chipAccessOf } from '../utils/chipAccess';
import { findCorrections } from '../utils/corrections';
import { SHEET_TEXT } from '../utils/sheetText';

type Reading = Pick<Services, 'chipTransport' | 'random' | 'database' | 'clock'>;

function failed(failure: ReadFailure): ReadOutcome {
  return { status: 'failed', failure };
}

async function judgeRead(
  { database, clock }: Reading,
  passport: TravelDocument,
  access: ChipAccess,
  { files, activeAuthentication }: ChipRead,
): Promise<ReadOutcome> {
  if (activeAuthentication === 'failed') return failed('checksFailed');

  const { checkChipFiles, compareWithRecord, DATA_GROUP, decodePortrait } =
    await import('../reader');
  const readAt = clock.now().toISOString();
  const facts = await readFacts(database, files, { readAt, originalChip: activeAuthentication });
  if (!facts) {
    const check = checkChipFiles(files.sod, files.dataGroups);
    return failed(!check.intact && check.problem === 'altered' ? 'checksFailed' : 'malformed');
  }

  const dg1 = files.dataGroups[DATA_GROUP.mrz];
  const { mismatches, namesDiffer } = compareWithRecord(dg1, { ...passport, ...access });
  if (mismatches.length > 0) return failed('otherPassport');

  const decoded = await decodePortrait(files.dataGroups[DATA_GROUP.portrait]);
  const portrait = decoded.ok ? decoded.bytes : null;
  const corrections = findCorrections(passport, facts.holder, namesDiffer);
  return { status: 'verified', read: { passport, facts, files, portrait, corrections } };
}

/** Reads a passport's chip and makes every check. It stores nothing, so a failure clears nothing. */
export async function verifyPassport(
  services: Reading,
  passport: TravelDocument,
  watchers: Pick<ReadChipOptions, 'onProgress' | 'signal'> = {},
): Promise<ReadOutcome> {
  const access = chipAccessOf(passport);
  if (!access) return failed('accessDenied');

  const { readChip } = await import('../reader');
  const result = await readChip({
    ...watchers,
    transport: services.chipTransport,
    randomBytes: (length) => services.random.bytes(length),
    access,
    sheetText: SHEET_TEXT,
  });
  if (result.ok) return judgeRead(services, passport, access, result);
  return result.failure === 'cancelled' ? { status: 'cancelled' } : failed(result.failure);
}
