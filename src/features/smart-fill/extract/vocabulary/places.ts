import german from 'i18n-iso-countries/langs/de.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import french from 'i18n-iso-countries/langs/fr.json';

import { COUNTRIES, type Country, findCountryCode } from '@/lib/countries';

import { phraseFinder, type Phrases } from '../text/phrases';

// What a country calls itself at the top of a document, where no list below has it.
const OWN_NAMES = {
  ALB: 'republika e shqipërisë',
  AUS: 'australian government',
  AUT: 'republik österreich',
  BEL: 'belgië',
  BIH: 'bosna i hercegovina',
  BRA: 'brasil',
  CHE: 'schweizerische eidgenossenschaft, swiss confederation, svizzera',
  CZE: 'česká republika',
  DEU: 'bundesrepublik deutschland',
  DNK: 'danmark',
  ESP: 'reino de españa',
  EST: 'eesti, eesti vabariik',
  FIN: 'suomi',
  FRA: 'république française, french republic',
  GBR: 'great britain, northern ireland, dvla, home office',
  GRC: 'hellenic republic, hellas',
  HRV: 'hrvatska, republika hrvatska',
  HUN: 'magyarország',
  IRL: 'éire',
  ITA: 'repubblica italiana',
  LTU: 'lietuvos respublika',
  LUX: 'lëtzebuerg',
  LVA: 'latvija, latvijas republika',
  MEX: 'estados unidos mexicanos',
  MNE: 'crna gora',
  NLD: 'nederland, nederlanden',
  NOR: 'norge, noreg',
  POL: 'polska, rzeczpospolita polska',
  PRT: 'república portuguesa',
  SVK: 'slovenská republika, slovak republic',
  SVN: 'slovenija, republika slovenija',
  SWE: 'sverige',
  TUR: 'türkiye cumhuriyeti',
  USA: 'department of homeland security, customs and border protection',
  UTO: 'utopia, utopie',
};

// These issue licences under their own name. Georgia is left to the country of that name.
const REGIONS = {
  AUS: `new south wales, queensland, south australia, tasmania, western australia,
    northern territory, australian capital territory`,
  CAN: `alberta, british columbia, manitoba, new brunswick, newfoundland, nova scotia, ontario,
    prince edward island, québec, saskatchewan, northwest territories, nunavut, yukon`,
  USA: `alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware,
    district of columbia, florida, georgia usa, hawaii, idaho, illinois, indiana, iowa, kansas,
    kentucky, louisiana, maine, maryland, massachusetts, michigan, minnesota, mississippi, missouri,
    montana, nebraska, nevada, new hampshire, new jersey, new mexico, new york, north carolina,
    north dakota, ohio, oklahoma, oregon, pennsylvania, rhode island, south carolina, south dakota,
    tennessee, texas, utah, vermont, virginia, washington, wisconsin, wyoming`,
};

const ADJECTIVES = {
  ARG: 'argentine, argentinian, argentinisch, argentino',
  AUS: 'australian, australienne, australisch, australiana',
  AUT: 'austrian, autrichienne, österreichisch, austriaca',
  BEL: 'belgian, belge, belgisch, belga',
  BRA: 'brazilian, brésilienne, brasilianisch, brasileña',
  CAN: 'canadian, canadien, canadienne, kanadisch, canadiense',
  CHE: 'swiss, schweizerisch',
  CHL: 'chilean, chilienne, chilenisch, chilena',
  CHN: 'chinese, chinoise, chinesisch',
  COL: 'colombian, colombienne, kolumbianisch, colombiana',
  DEU: 'german, allemande, deutsch, alemana',
  DZA: 'algerian, algérienne, algerisch, argelina',
  ESP: 'spanish, espagnole, spanisch, español, española',
  FRA: 'french, français, française, französisch, francesa',
  GBR: 'british, britannique, britisch, británica',
  IND: 'indian, indienne, indisch',
  IRL: 'irish, irlandaise, irisch, irlandesa',
  ITA: 'italian, italienne, italienisch, italiana',
  JPN: 'japanese, japonaise, japanisch, japonesa',
  MAR: 'moroccan, marocaine, marokkanisch, marroquí',
  MEX: 'mexican, mexicaine, mexikanisch, mexicana',
  NGA: 'nigerian, nigériane, nigerianisch, nigeriana',
  NLD: 'dutch, néerlandaise, niederländisch, neerlandesa, nederlandse',
  PAK: 'pakistani, pakistanaise, pakistanisch',
  PER: 'peruvian, péruvienne, peruanisch, peruana',
  PHL: 'filipino, philippine, philippinisch, filipina',
  POL: 'polish, polonaise, polnisch, polaca, polskie',
  PRT: 'portuguese, portugaise, portugiesisch, portuguesa',
  ROU: 'romanian, roumaine, rumänisch, rumana',
  TUR: 'turkish, turque, türkisch, turca',
  UKR: 'ukrainian, ukrainienne, ukrainisch, ucraniana',
  USA: 'american, américaine, amerikanisch, estadounidense',
  UTO: 'utopian',
  VEN: 'venezuelan, vénézuélienne, venezolanisch, venezolana',
};

function namesIn({ countries }: { countries: Record<string, string | string[]> }): Phrases<string> {
  return Object.fromEntries(
    Object.entries(countries).map(([code, names]) => [findCountryCode(code), [names].flat()]),
  );
}

function inEnglish(phrasesOf: (country: Country) => string[]): Phrases<string> {
  // Member states print "European Union" above their own name.
  const states = COUNTRIES.filter(({ code }) => code !== 'EUE');
  return Object.fromEntries(states.map((country) => [country.code, phrasesOf(country)]));
}

function countryNames(): Phrases<string>[] {
  const english = inEnglish(({ name, otherNames }) => [name, ...otherNames.slice(1)]);
  return [...[german, spanish, french].map(namesIn), english, OWN_NAMES];
}

// In a shorter name, one wrong letter can make another country: Iceland, Ireland.
const LETTERS_PER_SLIP = 10;

export const findIssuers = phraseFinder(() => [...countryNames(), REGIONS], LETTERS_PER_SLIP);

export const findNationalities = phraseFinder(
  () => [
    inEnglish(({ adjectives }) => adjectives.filter(findCountryCode)),
    ...countryNames(),
    ADJECTIVES,
  ],
  LETTERS_PER_SLIP,
);
