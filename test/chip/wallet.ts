import { importIssuerFile, pickIssuerFile } from '@/features/chip/services/issuerSources';
import { keepRead } from '@/features/chip/services/keepRead';
import { verifyPassport } from '@/features/chip/services/verifyPassport';
import { documentTable, type TravelDocument } from '@/features/documents/headless';
import { type ChipBehaviour, testMasterList } from '@dev/chip';

import { storeDocument } from '../builders';
import type { TestServices } from '../services';

/** A scanned passport whose issuer knew only the year of birth. */
export const BORN_IN_1971: Partial<TravelDocument> = {
  number: 'P4827361',
  birthDate: null,
  expiryDate: '2029-06-12',
  mrzRaw: [
    'P<AFGZARGHUNI<<FARIDA<<<<<<<<<<<<<<<<<<<<<<<',
    'P4827361<8AFG71<<<<2F2906128<<<<<<<<<<<<<<04',
  ].join('\n'),
};

export async function storedDocument(services: TestServices, id: string) {
  return (await documentTable.find(services.database, id))!;
}

/** Holds a record's passport to the phone and reads it. */
export function readPassportOf(
  services: TestServices,
  document: TravelDocument,
  behaviour: ChipBehaviour = {},
) {
  services.chipTransport.present(document, behaviour);
  return verifyPassport(services, document);
}

export async function goodReadOf(
  services: TestServices,
  document: TravelDocument,
  behaviour: ChipBehaviour = {},
) {
  const outcome = await readPassportOf(services, document, behaviour);
  if (outcome.status !== 'verified') throw new Error(`The read gave ${JSON.stringify(outcome)}`);
  return outcome.read;
}

/** Stores a passport and keeps a real read of its simulated chip. Needs Pro. */
export async function storeVerifiedPassport(
  services: TestServices,
  changes: Partial<TravelDocument> = {},
  behaviour: ChipBehaviour = {},
) {
  const passport = await storeDocument(services, changes);
  await keepRead(services, await goodReadOf(services, passport, behaviour));
  return storedDocument(services, passport.id);
}

export async function importFile(services: TestServices, name: string, bytes: Uint8Array) {
  await services.tempFiles.willPick(name, bytes);
  await importIssuerFile(services, (await pickIssuerFile(services))!);
}

/** Imports a master list of these countries, published by the first. */
export function importTestIssuers(services: TestServices, countries: string[]) {
  return importFile(services, 'list.ml', testMasterList(countries));
}

export async function keptFilePath(services: TestServices, name: string) {
  const query = 'SELECT path FROM chipFiles WHERE name = ?';
  const [{ path }] = await services.database.all<{ path: string }>(query, [name]);
  return path;
}
