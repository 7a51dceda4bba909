import type { TravelDocument } from '@/features/documents/headless';
import type { Services } from '@/lib/services';

import { loadHolder, readFacts } from './readFacts';
import type { ChipAccess } from '../access/accessKey';
import type { ChipRead, ReadChipOptions } from '../reader/types';
import type { ReadFailure, ReadOutcome } from '../types';
import { chipAccessOf } from '../utils/chipAccess';
import { SHEET_TEXT } from '../utils/sheetText';

type Reading = Pick<Services, 'chipTransport' | 'random' | 'database' | 'clock'>;

function failed(failure: ReadFailure): ReadOutcome {
  return { status: 'failed', failure };
}

async function judgeRead(
  { database, clock }: Reading,
  passport: TravelDocument,
  access: ChipAccess,
  { files, copyCheck }: ChipRead,
): Promise<ReadOutcome> {
  const { checkChipFiles, DATA_GROUP, decodePortrait, matchesAccess } = await import('../reader');

  // Unsound files are the first thing to report, also of a chip that did not prove itself.
  function failWith(failure: ReadFailure): ReadOutcome {
    const check = checkChipFiles(files.sod, files.dataGroups);
    if (check.intact) return failed(failure);
    return failed(check.problem === 'altered' ? 'checksFailed' : 'malformed');
  }
  if (copyCheck !== 'passed' && copyCheck !== 'notOffered') return failWith(copyCheck);

  const dg1 = files.dataGroups[DATA_GROUP.mrz];
  const readAt = clock.now().toISOString();
  const holder = await loadHolder(dg1, readAt, passport.birthDate);
  if (!holder) return failed('malformed');
  const facts = await readFacts(database, files, { holder, readAt, originalChip: copyCheck });
  if (!facts) return failWith('checksFailed');
  if (!matchesAccess(dg1, access)) return failed('otherPassport');

  const decoded = await decodePortrait(files.dataGroups[DATA_GROUP.portrait]);
  const portrait = decoded.ok ? decoded.bytes : null;
  return { status: 'verified', read: { passport, facts, files, portrait } };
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
