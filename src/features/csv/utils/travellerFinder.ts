import type { TravelDocument } from '@/features/documents/headless';
import { canHoldVisits, type Traveller } from '@/features/visits/headless';
import { plainWords } from '@/lib/people';

import type { TripRow } from '../types';
import { plainNumber } from './documentNumbers';

const BETWEEN_PEOPLE = /[&+;]| and /i;
// These also stand inside one name: "Smith, Ann".
const BETWEEN_PEOPLE_OR_NAMES = /[,/]/;

/** Those of a person's documents that a row names by number. */
export function documentsNamed({ documents }: Traveller, row: TripRow): TravelDocument[] {
  if (row.documentNumber === '') return [];
  const number = plainNumber(row.documentNumber);
  return documents
    .filter((document) => canHoldVisits(document) && plainNumber(document.number) === number)
    .filter(({ type }) => type === (row.documentType ?? type));
}

function theOnly(travellers: Traveller[]): Traveller | undefined {
  return travellers.length === 1 ? travellers[0] : undefined;
}

/** Gives a function from a row to the people that it names, or to null if any of them is in doubt. */
export function travellerFinder(travellers: Traveller[]): (row: TripRow) => Traveller[] | null {
  const byWord = new Map<string, Set<Traveller>>();
  for (const traveller of travellers) {
    const names = traveller.documents.map(({ givenNames, surname }) => `${givenNames} ${surname}`);
    for (const word of [...new Set([traveller.holder.name, ...names])].flatMap(plainWords)) {
      byWord.set(word, (byWord.get(word) ?? new Set()).add(traveller));
    }
  }

  function findOne(name: string, row: TripRow): Traveller | undefined {
    const words = plainWords(name);
    const named = [...(words.length > 0 ? (byWord.get(words[0]) ?? []) : travellers)].filter(
      (traveller) => words.every((word) => byWord.get(word)?.has(traveller)),
    );
    return theOnly(named) ?? theOnly(named.filter((each) => documentsNamed(each, row).length > 0));
  }

  function findAll(text: string, row: TripRow): (Traveller | undefined)[] {
    const parts = text.split(BETWEEN_PEOPLE_OR_NAMES).filter((part) => part.trim() !== '');
    const several = parts.length > 1 ? parts.map((part) => findOne(part, row)) : [undefined];
    return several.every(Boolean) ? several : [findOne(text, row)];
  }

  return (row) => {
    const found = row.traveller.split(BETWEEN_PEOPLE).flatMap((text) => findAll(text, row));
    return found.every((each) => each !== undefined) ? [...new Set(found)] : null;
  };
}
