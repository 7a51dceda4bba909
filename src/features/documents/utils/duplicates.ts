import type { DocumentFields, TravelDocument } from '../types';

type Identity = Pick<DocumentFields, 'type' | 'number' | 'issuingCountry'>;

/** The same for two records of one document. Without a number there is no telling, so null. */
function duplicateKey({ type, number, issuingCountry }: Identity): string | null {
  const plainNumber = number.replace(/[\s-]/g, '').toUpperCase();
  return plainNumber === '' ? null : `${type} ${issuingCountry} ${plainNumber}`;
}

export function findDuplicate(
  documents: TravelDocument[],
  identity: Identity,
): TravelDocument | undefined {
  const key = duplicateKey(identity);
  if (key === null) return undefined;
  return documents
    .filter(({ issuingCountry }) => issuingCountry === identity.issuingCountry)
    .find((document) => duplicateKey(document) === key);
}
