export type Language = 'eng' | 'deu' | 'fra' | 'spa';

const ISSUERS: [Language, string][] = [
  ['deu', 'AUT CHE DEU LIE'],
  ['fra', 'BEL CIV CMR DZA FRA HTI LUX MAR MCO SEN TUN'],
  ['spa', 'ARG BOL CHL COL CRI CUB DOM ECU ESP GTM HND MEX NIC PAN PER PRY SLV URY VEN'],
];

/** The Tesseract model that knows the accents on this country's cards. */
export function languageOf(issuingCountry: string = ''): Language {
  return ISSUERS.find(([, codes]) => codes.split(' ').includes(issuingCountry))?.[0] ?? 'eng';
}
