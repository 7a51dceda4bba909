import german from 'i18n-iso-countries/langs/de.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import french from 'i18n-iso-countries/langs/fr.json';

import { COUNTRIES, findCountryCode } from '@/lib/countries';

import { indexPhrases } from '../text/words';

// What a country calls itself at the top of a card, where no list below has it.
const OWN_NAMES = {
  BEL: 'belgië',
  BRA: 'brasil',
  CHE: 'schweizerische eidgenossenschaft, swiss confederation, svizzera',
  CZE: 'česká republika',
  DNK: 'danmark',
  EST: 'eesti',
  FIN: 'suomi',
  FRA: 'république française, french republic',
  GBR: 'great britain, northern ireland, dvla',
  GRC: 'hellenic republic, ελληνική δημοκρατία',
  HRV: 'hrvatska',
  HUN: 'magyarország',
  IRL: 'éire',
  ITA: 'repubblica italiana',
  LTU: 'lietuvos respublika',
  LUX: 'lëtzebuerg',
  LVA: 'latvija, latvijas republika',
  MEX: 'estados unidos mexicanos',
  NLD: 'nederland, nederlanden',
  NOR: 'norge, noreg',
  POL: 'polska',
  PRT: 'república portuguesa',
  SVK: 'slovenská republika',
  SVN: 'slovenija',
  SWE: 'sverige',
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

function phraseTable(rows: [string, string | string[]][]): Record<string, string> {
  const withoutComma = (name: string): string => name.replace(/,/g, '');
  return Object.fromEntries(
    rows.map(([code, names]) => [findCountryCode(code), [names].flat().map(withoutComma).join()]),
  );
}

interface Places {
  issuers: Map<string, string>;
  nationalities: Map<string, string>;
}

function indexPlaces(): Places {
  const names = indexPhrases<string>(
    ...[german, spanish, french].map(({ countries }) => phraseTable(Object.entries(countries))),
    phraseTable(
      // Member states print "European Union" above their own name.
      COUNTRIES.filter(({ code }) => code !== 'EUE').map(
        ({ code, name, otherNames: [, ...longNames] }) => [code, [name, ...longNames]],
      ),
    ),
    OWN_NAMES,
  );
  return {
    issuers: new Map([...names, ...indexPhrases<string>(REGIONS)]),
    nationalities: new Map([...names, ...indexPhrases<string>(ADJECTIVES)]),
  };
}

let indexed: Places | undefined;

/** Country codes by name. Over a thousand names are indexed on first use, not at the app's launch. */
export function places(): Places {
  indexed ??= indexPlaces();
  return indexed;
}
