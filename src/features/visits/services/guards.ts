import type { z } from 'zod';

import { documentTable, listDocuments, type TravelDocument } from '@/features/documents/pure';
import { isPastCap, NeedsProError, readIsPro } from '@/features/subscription/pure';
import type { Sql } from '@/lib/database';
import { UserError } from '@/shared/errors';

import { strings } from '../strings';

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0].message);
  return result.data;
}

export async function findEditableVisa(sql: Sql, id: string): Promise<TravelDocument> {
  const visa = await documentTable.find(sql, id);
  if (!visa) throw new UserError(strings.visaGone);
  if (visa.type !== 'visa') throw new UserError(strings.notAVisa);
  if (await readIsPro(sql)) return visa;

  if (isPastCap('documents', await listDocuments(sql), id, false)) {
    throw new NeedsProError('readOnly');
  }
  return visa;
}
