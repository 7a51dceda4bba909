import { documentLabel, documentStatus, type TravelDocument } from '@/features/documents/headless';
import { COUNTRIES, SCHENGEN_STATES } from '@/lib/countries';
import { formatDate, type IsoDate } from '@/lib/dates';
import { plainWords } from '@/lib/people';
import { spellings } from '@/lib/spellings';

import type { DocumentWords, Searchable } from '../types';
import { RELATION_WORDS, STATUS_WORDS, TYPE_WORDS } from './vocabulary';

export const BETWEEN_WORDS = /[\s,;:?!()[\]"“”/_<*#•·–-]+/g;

const SCHENGEN_ONLY = ['CHE', 'ISL', 'LIE', 'NOR'];
const EUROPEAN_UNION = [...SCHENGEN_STATES, 'CYP', 'IRL', 'EUE'].filter(
  (code) => !SCHENGEN_ONLY.includes(code),
);
const PERMIT_NAMES: Partial<Record<string, string>> = { USA: 'green greencard', GBR: 'brp' };
const MONTHS = Array.from({ length: 12 }, (_, index) =>
  formatDate(`2000-${String(index + 1).padStart(2, '0')}-01`, 'MMMM').toLowerCase(),
);

type Texts = (string | false | null | undefined)[];

/** For the app's own words, which are plain already. */
function plain(...texts: Texts): string {
  return ` ${texts.filter(Boolean).join(' ')} `;
}

function words(...texts: Texts): string {
  const text = texts.filter(Boolean).join(' ').replace(BETWEEN_WORDS, ' ');
  return ` ${spellings(text).join(' ')} `;
}

function nameWords({ document, holder }: Searchable): string {
  const parts = [document.givenNames, document.surname, holder.givenNames, holder.surname];
  const names = [...new Set([...parts, holder.name])].join(' ');
  const spelt = words(names);
  // The plain words let "Muller" find MUELLER.
  return `${spelt}${plainWords(spelt).join(' ')} `;
}

function relationWords({ holder, profile }: Searchable): string {
  const [anyone, woman, man] = RELATION_WORDS[profile.relation];
  return plain(anyone, holder.sex !== 'M' && woman, holder.sex !== 'F' && man);
}

function typeWords({ type, issuingCountry, isElectronic }: TravelDocument): string {
  return plain(
    TYPE_WORDS[type],
    type === 'residence_permit' && PERMIT_NAMES[issuingCountry],
    isElectronic && 'electronic evisa evisas',
  );
}

const wordsByCountry = new Map(
  COUNTRIES.map(({ code, name, otherNames, adjectives }) => {
    const union = EUROPEAN_UNION.includes(code) && 'EU Europe European';
    return [code, { name: words(name), others: words(code, ...otherNames, ...adjectives, union) }];
  }),
);

function listWords(searchable: Searchable, today: IsoDate): DocumentWords {
  const { document, life } = searchable;
  const { number, visaCategory, issuingCountry, nationality } = document;
  const issuer = wordsByCountry.get(issuingCountry);
  const [year, month] = life.expiryDate?.split('-') ?? [];
  const status = life.ending ?? documentStatus(life.expiryDate, today);

  return {
    names: nameWords(searchable),
    profile: words(searchable.profile.name),
    relation: relationWords(searchable),
    label: words(documentLabel(document), visaCategory),
    type: typeWords(document),
    issuer: plain(issuer?.name, document.isSchengen && 'schengen'),
    nationality: plain(wordsByCountry.get(nationality)?.name),
    issuerOtherNames: plain(issuer?.others),
    status: plain(STATUS_WORDS[status], document.needsReview && 'needs review'),
    expiryYear: plain(year),
    expiryMonth: plain(MONTHS[Number(month) - 1]),
    numbers: words(number.replace(BETWEEN_WORDS, ''), visaCategory?.replace(BETWEEN_WORDS, '')),
    // The number's letters are words too, for one that is typed as "12345678-Z".
    details: words(number.replace(/\d+/g, ' '), ...Object.entries(document.extra).flat()),
  };
}

const known = new WeakMap<TravelDocument, { madeFrom: unknown[]; words: DocumentWords }>();

/** Worked out at the first key of a search, and again only for a document that changes. */
export function documentWords(searchable: Searchable, today: IsoDate): DocumentWords {
  const { document, holder, profile, life } = searchable;
  const madeFrom = [holder, profile, life.ending, life.expiryDate, today];
  const last = known.get(document);
  if (last?.madeFrom.every((input, index) => input === madeFrom[index])) return last.words;

  const fresh = { madeFrom, words: listWords(searchable, today) };
  known.set(document, fresh);
  return fresh.words;
}
