import {
  addDocument,
  findDuplicate,
  listDocuments,
  type TravelDocument,
} from '@/features/documents/headless';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { visaFreeSchema, type VisaFreeStay, type VisitFields } from '../schema';
import { strings } from '../strings';
import { addVisit, refuseOverlap } from './visitStorage';
import { isVisaFree, visaFreeInput } from '../utils/visaFree';
import { isSamePerson } from '../utils/visas';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

function isSchengenStayOn(passport: TravelDocument, document: TravelDocument): boolean {
  return (
    isVisaFree(document) &&
    document.isSchengen &&
    document.number === passport.number &&
    isSamePerson(passport, document)
  );
}

/**
 * Gives the passport's record for that destination, and adds it under the cap if there is none.
 * The Schengen area is one destination.
 */
export async function addVisaFreeStay(
  services: Storage,
  stay: VisaFreeStay,
): Promise<TravelDocument> {
  const { passportId, destination } = parseOrRefuse(visaFreeSchema, stay);
  const documents = await listDocuments(services.database);
  const passport = documents.find(({ id, type }) => id === passportId && type === 'passport');
  if (!passport) throw new UserError(strings.passportGone);

  const input = visaFreeInput(passport, destination);
  const schengenStay = documents.find((document) => isSchengenStayOn(passport, document));
  if (input.isSchengen && schengenStay) return schengenStay;
  return findDuplicate(documents, input) ?? addDocument(services, input);
}

export async function addVisaFreeVisit(
  services: Storage,
  passport: TravelDocument,
  destination: string,
  visit: VisitFields,
): Promise<void> {
  // First, so that a refused visit leaves no empty record in the Wallet.
  await refuseOverlap(services.database, passport, visit, services.clock.today());

  const stay = await addVisaFreeStay(services, { passportId: passport.id, destination });
  await addVisit(services, { ...visit, documentId: stay.id });
}
