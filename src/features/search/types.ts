import type { DocumentLife, TravelDocument } from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import type { Profile } from '@/features/profiles/headless';
import type { IsoDate } from '@/lib/dates';

export interface Searchable {
  document: TravelDocument;
  holder: Holder;
  profile: Profile;
  life: DocumentLife;
}

/** What a document answers to. Each field is its words, with a space before and after each. */
export interface DocumentWords {
  names: string;
  /** Apart from the names, since a family on Free shares a profile that has one person's name. */
  profile: string;
  relation: string;
  /** Its type or title, as the Wallet shows it. */
  label: string;
  /** Its type, in all the ways that people say it. */
  type: string;
  issuer: string;
  nationality: string;
  issuerOtherNames: string;
  status: string;
  expiryYear: string;
  expiryMonth: string;
  /** Its number and its visa category, each without spaces or punctuation. */
  numbers: string;
  details: string;
}

export type WordField = keyof DocumentWords;

export interface SearchOptions {
  today: IsoDate;
  /** A question gets one answer and not a list to choose from, so nothing is guessed. */
  isQuestion?: boolean;
  /** Looks in these fields alone. */
  fields?: WordField[];
}

/** One thing that a query asks of a document: a word, or a country's name of several. */
export interface Term {
  /** "Müller" is "muller" or "mueller". */
  spellings: string[];
  /** The country that it names, if any. */
  country: string | null;
  isPossessive: boolean;
}
