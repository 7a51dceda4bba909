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

type Index = Map<string, Set<KnownHolder>>;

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

function isUndated({ birthDates }: KnownHolder): boolean {
  return birthDates.size === 0;
}

/** Any two names that agree share one of these, so a long import need not compare every pair. */
function keysOf({ givenWords, given, surname }: PlainName): string[] {
  return [givenWords[0], given, surname, given + surname].filter(Boolean);
}

function file(index: Index, keys: string[], holder: KnownHolder): void {
  for (const key of keys) index.set(key, (index.get(key) ?? new Set()).add(holder));
}

function lookUp(index: Index, keys: string[]): KnownHolder[] {
  return [...new Set(keys.flatMap((key) => [...(index.get(key) ?? [])]))];
}

function theOnly(holders: KnownHolder[]): string | null {
  return holders.length === 1 ? holders[0].id : null;
}

/** The people that these documents name. Review, import and the migration all ask it. */
export function knownPeople(documents: HeldDocument[]): KnownPeople {
  const holders = new Map<string, KnownHolder>();
  const byBirthDate: Index = new Map();
  const byName: Index = new Map();
  const undatedByName: Index = new Map();
  const seen = new Set<string>();

  function add(document: HeldDocument): void {
    const { holderId: id, profileId, givenNames, surname, birthDate } = document;
    const key = [id, givenNames, surname, birthDate].join('\n');
    if (seen.has(key)) return;
    seen.add(key);

    const holder = holders.get(id) ?? { id, profileId, names: [], birthDates: new Set() };
    holders.set(id, holder);
    const name = plainName(document);
    holder.names.push(name);
    file(byName, keysOf(name), holder);
    if (!birthDate) return file(undatedByName, keysOf(name), holder);
    holder.birthDates.add(birthDate);
    file(byBirthDate, [birthDate], holder);
  }

  function findMatches(
    name: PlainName,
    birthDate: IsoDate | null,
    profileId?: string,
  ): KnownHolder[] {
    const isNamesake = (holder: KnownHolder): boolean =>
      (!profileId || holder.profileId === profileId) && answersTo(holder, name);

    // Surnames change, so with the same birth date the given names are enough.
    const bornThen = lookUp(byBirthDate, birthDate ? [birthDate] : []).filter(isNamesake);
    if (bornThen.length > 0) return bornThen;

    const notRuledOut = birthDate
      ? lookUp(undatedByName, keysOf(name)).filter(isUndated)
      : lookUp(byName, keysOf(name));
    return notRuledOut.filter((holder) => hasSurname(holder, name) && isNamesake(holder));
  }

  function suggestHolder(person: Person, withinProfileId?: string): string | null {
    const name = plainName(person);
    const matches = findMatches(name, person.birthDate, withinProfileId);
    const exact = matches.filter(({ names }) =>
      names.some(({ given, surname }) => given === name.given && surname === name.surname),
    );
    // Without a birth date, there is no choosing between a father and son of one name.
    const closest = exact.find((holder) => person.birthDate !== null || isUndated(holder));
    return theOnly(matches) ?? theOnly(exact) ?? closest?.id ?? null;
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
