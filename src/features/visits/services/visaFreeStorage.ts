import {
  addDocument,
  findDuplicate,
  listDocuments,
  type TravelDocument,
} from '@/features/documents/pure';
import type { Services } from '@/lib/services';
import { UserError } from '@/shared/errors';

import { visaFreeSchema, type VisaFreeStay } from '../schema';
import { strings } from '../strings';
import { visaFreeInput } from '../utils/visaFree';
import { parseOrRefuse } from './guards';

/** Gives the passport's record for that destination, and adds it under the cap if there is none. */
export async function addVisaFreeStay(
  services: Pick<Services, 'database' | 'clock' | 'random'>,
  stay: VisaFreeStay,
): Promise<TravelDocument> {
  const { passportId, destination } = parseOrRefuse(visaFreeSchema, stay);
  const documents = await listDocuments(services.database);
  const passport = documents.find(({ id, type }) => id === passportId && type === 'passport');
  if (!passport) throw new UserError(strings.passportGone);

  const input = visaFreeInput(passport, destination);
  return findDuplicate(documents, input) ?? addDocument(services, input);
}
