import type { Services } from '@/lib/services';

import type { ChipRead, ReadChipOptions, SheetText } from '../reader/types';
import { strings } from '../strings';
import type { ReadablePassport, ReadFailure, ReadOutcome } from '../types';
import { findCorrections } from '../utils/corrections';
import { readFacts } from './readFacts';

type Reading = Pick<Services, 'chipTransport' | 'random' | 'database' | 'clock'>;

const SHEET_TEXT: SheetText = {
  progress({ stage, fraction }) {
    // In tens, since each new message is one more call to the system in the middle of the read.
    const percent = Math.floor(fraction * 10) * 10;
    return stage === 'portrait' ? `${strings.stages[stage]}, ${percent}%` : strings.stages[stage];
  },
  failure: (failure) => strings.failures[failure].title,
};

function failed(failure: ReadFailure): ReadOutcome {
  return { status: 'failed', failure };
}

async function judgeRead(
  { database, clock }: Reading,
  passport: ReadablePassport,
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

  const { mismatches, namesDiffer } = compareWithRecord(files.dataGroups[DATA_GROUP.mrz], passport);
  if (mismatches.length > 0) return failed('otherPassport');

  const decoded = await decodePortrait(files.dataGroups[DATA_GROUP.portrait]);
  const portrait = decoded.ok ? decoded.bytes : null;
  const corrections = findCorrections(passport, facts.holder, namesDiffer);
  return { status: 'verified', read: { passport, facts, files, portrait, corrections } };
}

/** Reads a passport's chip and makes every check. It stores nothing, so a failure clears nothing. */
export async function verifyPassport(
  services: Reading,
  passport: ReadablePassport,
  watchers: Pick<ReadChipOptions, 'onProgress' | 'signal'> = {},
): Promise<ReadOutcome> {
  const { readChip } = await import('../reader');
  const result = await readChip({
    ...watchers,
    transport: services.chipTransport,
    randomBytes: (length) => services.random.bytes(length),
    access: passport,
    sheetText: SHEET_TEXT,
  });
  if (result.ok) return judgeRead(services, passport, result);
  return result.failure === 'cancelled' ? { status: 'cancelled' } : failed(result.failure);
}
