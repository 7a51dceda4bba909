import type { IsoDate } from '../dates';
import { givenNamesAgree, type Named, plainName, type PlainName, surnamesAgree } from './names';

/** Whom a document names. */
export interface Person extends Named {
  birthDate: IsoDate | null;
}

export interface HeldDocument extends Person {
  holderId: string;
  profileId: string;
}

export interface KnownPeople {
  add(document: HeldDocument): void;
  /** The holder that a document seems to be for, or null for someone new. */
  suggestHolder(person: Person, withinProfileId?: string): string | null;
  /** Holders who differ from the person in just the given names or just the birth date. */
  nearMisses(person: Person): string[];
}

interface KnownHolder {
  id: string;
  profileId: string;
  names: PlainName[];
  birthDates: Set<IsoDate>;
}

function hasGivenNames({ names }: KnownHolder, name: PlainName): boolean {
  return name.given !== '' && names.some(({ given }) => given === name.given);
}

function answersTo(holder: KnownHolder, name: PlainName): boolean {
  if (hasGivenNames(holder, name)) return true;
  if (!holder.names.some((known) => givenNamesAgree(known, name))) return false;

  // A document that says only "Maria", or only a surname, must not make her sister the same person.
  const fullest = holder.names.reduce((a, b) => (b.given.length > a.given.length ? b : a));
  return givenNamesAgree(fullest, name);
}

function hasSurname({ names }: KnownHolder, name: PlainName): boolean {
  return names.some((known) => surnamesAgree(known, name));
}

function theOnly(holders: KnownHolder[]): string | null {
  return holders.length === 1 ? holders[0].id : null;
}

/** The people that these documents name. Review, import and the migration all ask it. */
export function knownPeople(documents: HeldDocument[]): KnownPeople {
  const holders = new Map<string, KnownHolder>();
  const byBirthDate = new Map<IsoDate, Set<KnownHolder>>();
  const undated = new Set<KnownHolder>();
  const seen = new Set<string>();

  function add(document: HeldDocument): void {
    const { holderId: id, profileId, givenNames, surname, birthDate } = document;
    const key = [id, givenNames, surname, birthDate].join('\n');
    if (seen.has(key)) return;
    seen.add(key);

    const holder = holders.get(id) ?? { id, profileId, names: [], birthDates: new Set() };
    holders.set(id, holder);
    holder.names.push(plainName(document));
    if (birthDate) {
      holder.birthDates.add(birthDate);
      byBirthDate.set(birthDate, (byBirthDate.get(birthDate) ?? new Set()).add(holder));
    }
    if (holder.birthDates.size === 0) undated.add(holder);
    else undated.delete(holder);
  }

  function suggestHolder(person: Person, withinProfileId?: string): string | null {
    const name = plainName(person);
    const namesakesAmong = (candidates: Iterable<KnownHolder>): KnownHolder[] =>
      [...candidates].filter(
        (holder) =>
          holder.profileId === (withinProfileId ?? holder.profileId) && answersTo(holder, name),
      );

    // Surnames change, so with the same birth date the given names are enough.
    const bornThen = person.birthDate
      ? namesakesAmong(byBirthDate.get(person.birthDate) ?? [])
      : [];
    const matches =
      bornThen.length > 0
        ? bornThen
        : namesakesAmong(person.birthDate ? undated : holders.values()).filter((holder) =>
            hasSurname(holder, name),
          );
    const exact = matches.filter(({ names }) =>
      names.some(({ given, surname }) => given === name.given && surname === name.surname),
    );
    return (
      theOnly(matches) ?? theOnly(exact) ?? theOnly(exact.filter((holder) => undated.has(holder)))
    );
  }

  function nearMisses(person: Person): string[] {
    const name = plainName(person);
    const wasBornThen = ({ birthDates }: KnownHolder): boolean =>
      person.birthDate !== null && birthDates.has(person.birthDate);
    return [...holders.values()]
      .filter((holder) => hasSurname(holder, name))
      .filter((holder) => wasBornThen(holder) || answersTo(holder, name))
      .map(({ id }) => id);
  }

  documents.forEach(add);
  return { add, suggestHolder, nearMisses };
}
