import type { DocumentType } from '@/features/documents/headless';

import { indexPhrases } from '../text/words';

/** "Driving licence" in languages that only one European country prints it in. */
export const NATIONAL_LICENCE_TITLES = {
  BGR: 'свидетелство за управление',
  CZE: 'řidičský průkaz',
  DNK: 'kørekort, korekort',
  ESP: 'permiso de conducción',
  EST: 'juhiluba',
  FIN: 'ajokortti',
  HRV: 'vozačka dozvola',
  HUN: 'vezetői engedély',
  IRL: 'ceadúnas tiomána',
  ISL: 'ökuskírteini',
  ITA: 'patente di guida',
  LTU: 'vairuotojo pažymėjimas',
  LVA: 'vadītāja apliecība',
  MLT: 'liċenzja tas-sewqan',
  NOR: 'førerkort, forerkort',
  POL: 'prawo jazdy',
  PRT: 'carta de condução',
  ROU: 'permis de conducere',
  SVK: 'vodičský preukaz',
  SVN: 'vozniško dovoljenje',
  SWE: 'körkort',
};

export const TITLES = indexPhrases<DocumentType>(
  { driver_licence: Object.values(NATIONAL_LICENCE_TITLES).join() },
  {
    driver_licence: `driving licence, driving license, driver licence, driver license,
      driver's licence, driver's license, driving permit, learner permit, operator's licence,
      operator license, permis de conduire, führerschein, führerausweis, permiso de conducir,
      licencia de conducir, licencia de conducción, licencia para conducir, rijbewijs,
      άδεια οδήγησης`,
    residence_permit: `residence permit, residence card, residence document, resident card,
      resident permit, permanent resident, work permit, study permit, employment authorization,
      titre de séjour, carte de séjour, permis de séjour, carte de résident, aufenthaltstitel,
      aufenthaltskarte, aufenthaltserlaubnis, niederlassungserlaubnis, ausländerausweis,
      permiso de residencia, tarjeta de residencia, tarjeta de residente,
      tarjeta de identidad de extranjero, permesso di soggiorno, verblijfstitel,
      título de residência, karta pobytu`,
    id_card: `identity card, identification card, id card, national id, carte d'identité,
      carte nationale d'identité, personalausweis, identitätskarte, documento nacional de identidad,
      documento de identidad, cédula de identidad, cédula de ciudadanía, tarjeta de identidad,
      carta di identità, carta d'identità, identiteitskaart, cartão de cidadão, dowód osobisty`,
    other: `insurance card, health card, membership card, student card, carte vitale,
      carte européenne d'assurance maladie, gesundheitskarte, krankenversicherungskarte,
      tarjeta sanitaria`,
  },
);
