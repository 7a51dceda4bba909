import { phraseFinder, type PhraseMatch } from '../text/phrases';

// Titles that only one country prints.
const NATIONAL_LICENCES = {
  CZE: 'řidičský průkaz',
  DNK: 'kørekort',
  ESP: 'permiso de conducción',
  EST: 'juhiluba',
  FIN: 'ajokortti',
  HUN: 'vezetői engedély',
  IRL: 'ceadúnas tiomána',
  ISL: 'ökuskírteini',
  ITA: 'patente di guida',
  LTU: 'vairuotojo pažymėjimas',
  LVA: 'vadītāja apliecība',
  MLT: 'liċenzja tas-sewqan',
  NOR: 'førerkort',
  POL: 'prawo jazdy',
  PRT: 'carta de condução',
  ROU: 'permis de conducere',
  SVK: 'vodičský preukaz',
  SVN: 'vozniško dovoljenje',
  SWE: 'körkort',
};
const NATIONAL_ID_CARDS = {
  CZE: 'občanský průkaz',
  EST: 'isikutunnistus',
  FIN: 'henkilökortti',
  HRV: 'osobna iskaznica',
  HUN: 'személyazonosító igazolvány',
  LTU: 'asmens tapatybės kortelė',
  LVA: 'personas apliecība',
  MEX: 'credencial para votar',
  MLT: 'karta tal-identità',
  POL: 'dowód osobisty',
  PRT: 'cartão de cidadão',
  ROU: 'carte de identitate',
  SVK: 'občiansky preukaz',
  SVN: 'osebna izkaznica',
  TUR: 'kimlik kartı',
};
const NATIONAL_PERMITS = {
  CZE: 'povolení k pobytu',
  DNK: 'opholdstilladelse, opholdskort',
  ESP: 'tarjeta de identidad de extranjero',
  EST: 'elamisluba',
  FIN: 'oleskelulupa',
  HUN: 'tartózkodási engedély',
  ITA: 'permesso di soggiorno, carta di soggiorno',
  LTU: 'leidimas gyventi',
  LVA: 'uzturēšanās atļauja',
  MLT: "permess ta' residenza",
  NOR: 'oppholdskort, oppholdstillatelse',
  POL: 'karta pobytu',
  PRT: 'título de residência',
  ROU: 'permis de ședere',
  SVK: 'povolenie na pobyt',
  SVN: 'dovoljenje za prebivanje',
  SWE: 'uppehållstillstånd',
};
const NATIONAL_HEALTH_CARDS = {
  CZE: 'průkaz zdravotního pojištění',
  DEU: 'gesundheitskarte',
  DNK: 'sygesikringskort',
  ESP: 'tarjeta sanitaria',
  EST: 'ravikindlustuskaart',
  FIN: 'sairaanhoitokortti',
  FRA: 'carte vitale',
  HRV: 'kartica zdravstvenog osiguranja',
  HUN: 'egészségbiztosítási kártya',
  ITA: 'tessera sanitaria, tessera europea di assicurazione malattia',
  LTU: 'sveikatos draudimo kortelė',
  LVA: 'veselības apdrošināšanas karte',
  NOR: 'helsetrygdkort',
  POL: 'karta ubezpieczenia zdrowotnego',
  PRT: 'cartão europeu de seguro de doença',
  ROU: 'card european de asigurări sociale de sănătate',
  SVK: 'preukaz zdravotného poistenia',
  SVN: 'kartica zdravstvenega zavarovanja',
  SWE: 'sjukförsäkringskort',
};
const NATIONAL_AUTHORISATIONS = {
  KOR: 'k-eta',
  NZL: 'nzeta',
  USA: 'esta, electronic system for travel authorization',
};

export const TITLES = {
  driver_licence: `${Object.values(NATIONAL_LICENCES)}, driving licence, driving license,
    driver licence, driver license, driver's licence, driver's license, driving permit,
    learner permit, operator's licence, operator license, permis de conduire, führerschein,
    führerausweis, permiso de conducir, licencia de conducir, licencia de conducción,
    licencia para conducir, rijbewijs, vozačka dozvola, sürücü belgesi, leje drejtimi,
    carteira nacional de habilitação`,
  residence_permit: `residence permit, residence card, residence document, resident card,
    resident permit, resident identity card, permanent resident, work permit, study permit,
    employment authorization, alien certificate, alien registration card, residente permanente,
    titre de séjour, carte de séjour, permis de séjour, carte de résident, aufenthaltstitel,
    aufenthaltskarte, aufenthaltserlaubnis, niederlassungserlaubnis, ausländerausweis,
    permiso de residencia, tarjeta de residencia, tarjeta de residente, verblijfstitel,
    verblijfsdocument, verblijfsvergunning, dozvola boravka, ${Object.values(NATIONAL_PERMITS)}`,
  id_card: `${Object.values(NATIONAL_ID_CARDS)}, identity card, identification card, id card,
    citizen card, passport card, carte d'identité, carte nationale d'identité,
    personalausweis, identitätskarte, documento nacional de identidad, documento de identidad,
    cédula de identidad, cédula de ciudadanía, tarjeta de identidad, carta di identità,
    carta d'identità, identiteitskaart, identitetskort, carteira de identidade, lična karta,
    buletin de identitate, letërnjoftim`,
  electronicVisa: `${Object.values(NATIONAL_AUTHORISATIONS)}, e-visa, electronic visa, eta, etias,
    electronic travel authorisation, electronic travel authorization, electronic travel authority,
    travel authorisation, travel authorization, visa grant notice, evisitor, e-tourist visa,
    visa électronique, visa electrónica, visado electrónico, elektronisches visum`,
  visa: 'visa, visum, visado, entry permit',
  travelInsurance: `travel insurance, travel medical insurance, travel health insurance,
    travel protection, assurance voyage, reiseversicherung, reisekrankenversicherung,
    seguro de viaje, seguro de viagem, assicurazione viaggio, reisverzekering`,
  healthInsurance: `${Object.values(NATIONAL_HEALTH_CARDS)}, health insurance, health card,
    assurance maladie, krankenversicherungskarte, ziekteverzekeringskaart`,
  insurance: `insurance, attestation d'assurance, versicherungsschein, certificado de seguro,
    policy schedule`,
  other: 'membership card, student card',
};

export type TitleKind = keyof typeof TITLES;

export const findTitles = phraseFinder<TitleKind>(() => [TITLES]);

// With all the titles, or the French "permis de conduire" would pass for Romania's, misread.
const findTitlesByCountry = phraseFinder<string>(() => [
  TITLES,
  NATIONAL_LICENCES,
  NATIONAL_ID_CARDS,
  NATIONAL_PERMITS,
  NATIONAL_HEALTH_CARDS,
  NATIONAL_AUTHORISATIONS,
]);

export function findNationalTitles(text: string): PhraseMatch<string>[] {
  return findTitlesByCountry(text).filter(({ key }) => !(key in TITLES));
}
