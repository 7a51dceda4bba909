import { toRows, readMrz } from '@/features/capture/headless';
import type { IsoDate } from '@/lib/dates';

import { toFindings } from '../results';
import type { CardSide, Reading } from '../types';

export function readMachineZone(
  { lines, mrzFrames = [] }: CardSide,
  today: IsoDate,
): (Reading & { mrzRaw: string; isSchengen: boolean }) | null {
  const mrz = readMrz([toRows(lines).map(({ text }) => text), ...mrzFrames], today);
  if (!mrz) return null;

  return { fields: toFindings(mrz), mrzRaw: mrz.mrzRaw, isSchengen: mrz.fields.isSchengen };
}
