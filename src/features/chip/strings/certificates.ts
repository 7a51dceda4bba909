import { countOf } from '@/lib/text';

import type { IssuerFileProblem, Publisher } from '../pki/readIssuerFile';

type ByKind = Record<Publisher['kind'], string>;

const problems: Record<IssuerFileProblem, string> = {
  tooLarge: 'This file holds over 32 MB, which is more than any master list.',
  damaged: 'This file is damaged or incomplete. Download it again from its publisher.',
  noCertificates:
    'This file holds no whole master list or certificate. Pick a .zip, .ml, .ldif, .pem or .cer file.',
  altered: 'This list’s signature doesn’t hold. Download it again from its publisher.',
  unsupported: 'This list is signed in a way that Stampfold can’t check.',
};

const kinds: ByKind = { list: 'Master list', certificate: 'Certificate', collection: 'Collection' };

const askTitles: ByKind = {
  list: 'Trust this list?',
  certificate: 'Trust this certificate?',
  collection: 'Trust this collection?',
};

export const certificateStrings = {
  title: 'Issuer certificates',
  rowNote: 'Check who signed a passport’s chip',
  none: 'None',
  seal: { top: 'Signed by', bottom: 'the issuer' },
  emptyTitle: 'Know who signed a chip',
  emptyMessage:
    'A master list holds the certificates that countries sign passports with. Download one, and import the file as it comes.',

  whereToGet: 'Where to get a list',
  publishers: {
    germany: { title: 'Germany’s list', subtitle: 'Over 100 countries, from the BSI' },
    italy: { title: 'Italy’s list', subtitle: 'Over 100 countries, from the Interior Ministry' },
  },
  otherSources:
    'ICAO’s list works too, but lacks Poland, Portugal, Greece and Denmark. You can also add a certificate that a country publishes alone.',

  pick: 'Import a file',
  problems,
  askTitles,
  skipped: (count: number): string =>
    `Left out: ${countOf(count, 'entry', 'entries')} that couldn’t be read or checked.`,
  replaces: (signedOn: string | null): string =>
    `It takes the place of ${signedOn ? `your edition of ${signedOn}` : 'the one you have now'}.`,
  trust: 'Trust and import',
  imported: 'Certificates imported',

  sources: 'Imported',
  kinds,
  sourceFrom: (kind: string, country: string): string => `${kind} from ${country}`,
  file: 'File',
  signedBy: 'Signed by',
  belongsTo: 'Belongs to',
  signedOn: 'Signed on',
  holds: 'Holds',
  fingerprint: 'Publisher’s fingerprint (SHA-256)',
  fingerprintNote:
    'Anyone can sign under any name. Compare the fingerprint with the one its publisher gives.',
  noFingerprintNote:
    'No one fingerprint vouches for this file. Trust it only if it came straight from its publisher.',
  countries: 'Countries',
  countryCount: (count: number): string => countOf(count, 'country', 'countries'),
  certificateCount: (count: number): string => countOf(count, 'certificate'),
  remove: 'Remove',
  removeTitle: (source: string): string => `Remove “${source}”?`,
  removeMessage:
    'A card that says “Signed by” on its word alone turns void until you issue it again.',
};
