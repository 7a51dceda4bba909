import type { DocumentField } from '@/features/documents/pure';
import type { IsoDate } from '@/shared/dates';

import { toRows } from '../../mrz/geometry';
import { readMrz } from '../../mrz/readMrz';
import type { CardSide, Findings, Reading } from '../types';

export function readMachineZone(
  { lines, mrzFrames = [] }: CardSide,
  today: IsoDate,
): (Reading & { mrzRaw: string; isSchengen: boolean }) | null {
  const mrz = readMrz([toRows(lines).map(({ text }) => text), ...mrzFrames], today);
  if (!mrz) return null;

  const fields: Findings = {};
  for (const [field, value] of Object.entries(mrz.fields) as [DocumentField, unknown][]) {
    if (typeof value !== 'string' || value === '') continue;
    fields[field] = { value };
    if (mrz.unsureFields.includes(field)) fields[field].mark = 'unsure';
    if (mrz.failedFields.includes(field)) fields[field].mark = 'failed';
  }
  return { fields, mrzRaw: mrz.mrzRaw, isSchengen: mrz.fields.isSchengen };
}
