import { spellings } from '@/lib/spellings';

import type { Searchable, SearchOptions, Term } from '../types';
import { BETWEEN_WORDS, documentWords } from './documentWords';
import { type Rule, rulesFor } from './matchRules';
import { type Holdings, readQuery } from './readQuery';
import { TYPE_WORDS } from './vocabulary';

const ANY_TYPE_WORD = new Set(Object.values(TYPE_WORDS).join(' ').split(' '));

/** Those that pass the test, or all of them if none does. */
function preferring<Item>(items: Item[], test: (item: Item) => boolean): Item[] {
  return items.some(test) ? items.filter(test) : items;
}

/** The documents that fit what someone typed or said, in the order given. */
export function searchDocuments<Item extends Searchable>(
  items: Item[],
  text: string,
  { today, isQuestion = false, fields }: SearchOptions,
): Item[] {
  if (text.trim() === '') return items;
  if (text.replace(BETWEEN_WORDS, '') === '') return [];

  function isOfCountry({ document }: Item, code: string | null): boolean {
    if (fields && !fields.includes('issuer')) return false;
    return document.issuingCountry === code || (!isQuestion && document.nationality === code);
  }

  function passes(item: Item, term: Term, [fits, ...ruleFields]: Rule): boolean {
    const words = documentWords(item, today);
    return ruleFields.some(
      (field) =>
        (!fields || fields.includes(field)) &&
        term.spellings.some((word) => fits(words[field], word)),
    );
  }

  const holdings: Holdings = {
    hasName: (word) => items.some((item) => documentWords(item, today).names.includes(` ${word} `)),
    hasCountry: (code) => items.some((item) => isOfCountry(item, code)),
  };

  function find(term: Term): Item[] {
    // "Jordan's visa" is not a visa for Jordan.
    const isPerson = term.isPossessive && term.spellings.some(holdings.hasName);
    const country = isPerson ? null : term.country;
    for (const rules of rulesFor(term, { isPerson, isQuestion })) {
      const found = items.filter(
        (item) => isOfCountry(item, country) || rules.some((rule) => passes(item, term, rule)),
      );
      if (found.length > 0) return found;
    }
    return [];
  }

  // Where a person is asked for, "Will" is a name though nobody has it.
  const hasName = fields?.includes('names') ? () => true : holdings.hasName;
  const { groups, saysMy } = readQuery(text, today, { ...holdings, hasName });
  const found = groups.map((terms) => new Set(terms.flatMap(find)));
  let matches = items.filter((item) => found.every((group) => group.has(item)));

  // One word may be half typed: "the" on the way to Theo, or "Niger" to Nigeria.
  const isOneWord = /^\s*[a-z]+$/i.test(text) && !saysMy;
  if (isOneWord && !isQuestion && (groups.length === 0 || matches.length === 0)) {
    const [start] = spellings(text.trim());
    const begun = items.filter((item) => {
      const { names, label, issuer, nationality } = documentWords(item, today);
      return `${names}${label}${issuer}${nationality}`.includes(` ${start}`);
    });
    if (begun.length > 0) return begun;
  }

  // A "UK visa" is one from the UK before it is a Briton's visa for elsewhere.
  const terms = groups.flat();
  if (terms.some((term) => ANY_TYPE_WORD.has(term.spellings[0]))) {
    const issuers = terms.filter((term) => !term.spellings.some(holdings.hasName));
    matches = preferring(matches, ({ document }) =>
      issuers.some(({ country }) => country === document.issuingCountry),
    );
  }
  // "My passport" is the owner's, but "my daughter's passport" is not.
  return saysMy ? preferring(matches, ({ profile }) => profile.relation === 'self') : matches;
}
