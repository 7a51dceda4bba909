import type { DocumentStatus, DocumentType, Ending } from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';

function setOf(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

export const TYPE_WORDS: Record<DocumentType, string> = {
  passport: 'passport passports',
  visa: 'visa visas',
  id_card: 'id ids national identity identification card cards',
  driver_licence: 'driver drivers driving licence licences license licenses dl',
  residence_permit: 'residence residency resident permanent permit permits card cards pr',
  other: 'other',
};

/** These ask for a type, and not for a visa whose notes speak of a passport. */
export const TYPE_NAMES = setOf('passport passports visa visas id ids');

export const STATUS_WORDS: Record<DocumentStatus | Ending, string> = {
  valid: 'valid active current',
  expiring: 'expiring soon due renew renewal renewing active current',
  expired: 'expired lapsed invalid old renew renewal renewing',
  no_expiry: 'undated current',
  lost: 'lost stolen missing',
  replaced: 'replaced old previous',
  passportEnded: 'ended old',
};

/** For anyone, then for a woman and for a man. */
export const RELATION_WORDS: Record<Profile['relation'], [string, string, string]> = {
  self: ['me my myself mine', '', ''],
  partner: ['partner spouse', 'wife girlfriend', 'husband boyfriend'],
  child: ['child children kid kids baby', 'daughter', 'son'],
  other: ['', '', ''],
};

/** Sayings of several words, each with the one word that a document answers to. */
export const PHRASES: [RegExp, string][] = [
  [/\b(can|could) (i|you|we)\b/gi, 'please'],
  [/\b(about to expire|running out)\b/gi, 'expiring'],
  [/\b(out of date|not valid|no longer valid)\b/gi, 'expired'],
  [/\b(not expired|unexpired|still valid|in date)\b/gi, 'current'],
  [/\b(no|without|never|not|doesn['’]?t|don['’]?t) expir\w*/gi, 'undated'],
  [/\be[- ]visa/gi, 'evisa'],
];

/** What a sentence holds besides the words that name a document. */
export const FILLER_WORDS = setOf(`a about all an and any are at be by check date dates days detail
  details did do doc docs document documents does end ends everyone expiration expire expires expiry
  family find first for from get give going good got has have hey how i in is issued it left list long look
  many me much my need needs next no number numbers of on open or our out please run runs see show
  soonest still tell that the there till time to until up we what when where which who whose will with`);

/** In "is my visa valid?", the status is the answer that is wanted, and names no document. */
export const ASKS_FOR_STATUS = /^\s*(when|how|until|is|are|has|have|does|did)\b.*\S\s+\S/i;
export const ASKED_STATUSES = setOf(
  'valid current expiring expired due soon renew renewal renewing',
);
