import type { DocumentInput } from '../types';

/** Whether one could be the renewal of the other: the same person, type, title and issuer. */
export function couldRenew(one: DocumentInput, other: DocumentInput): boolean {
  return (
    one.holderId === other.holderId &&
    one.type === other.type &&
    one.title?.toLowerCase() === other.title?.toLowerCase() &&
    // The next Schengen visa may come from another member state.
    (one.issuingCountry === other.issuingCountry || (one.isSchengen && other.isSchengen))
  );
}
