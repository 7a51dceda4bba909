import type { TravelDocument } from '@/features/documents/headless';
import { foldText } from '@/lib/text';

type Holder = Pick<TravelDocument, 'profileId' | 'givenNames' | 'birthDate'>;

// A machine-readable zone spells Jürgen as JUERGEN and Åsa as AASA.
function firstName({ givenNames }: Holder): string {
  const [name] = foldText(givenNames).trim().split(/[\s-]/);
  return name.replace(/['’.]/g, '').replace(/aa|ae|oe|ue/g, (pair) => pair[0]);
}

function namesAgree(one: Holder, other: Holder): boolean {
  const [name, otherName] = [one, other].map(firstName);
  if (name === '' || otherName === '') return true;
  return name.localeCompare(otherName, 'en', { sensitivity: 'base' }) === 0;
}

/**
 * A profile does not settle it: on Free a whole family shares one, and a scan can land in the wrong
 * one. Surnames change, and twins differ only in their given names.
 */
export function isSamePerson(one: Holder, other: Holder): boolean {
  const couldBe =
    one.birthDate && other.birthDate
      ? one.birthDate === other.birthDate
      : one.profileId === other.profileId;
  return couldBe && namesAgree(one, other);
}
