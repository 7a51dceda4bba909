import { readFileSync } from 'node:fs';
import path from 'node:path';

/** What is drawn on each specimen card. */
export const SPECIMENS = {
  'us-licence': {
    type: 'driver_licence',
    number: 'A4827315',
    surname: 'RIVERA',
    givenNames: 'MAYA ELENA',
    issuingCountry: 'USA',
    birthDate: '1991-03-04',
    sex: 'F',
    issueDate: '2024-06-18',
    expiryDate: '2032-03-04',
  },
  'uk-licence': {
    type: 'driver_licence',
    number: 'HARTL703116OJ9AB',
    surname: 'HARTLEY',
    givenNames: 'OWEN JAMES',
    issuingCountry: 'GBR',
    birthDate: '1976-03-11',
    issueDate: '2023-01-05',
    expiryDate: '2033-01-04',
  },
  'id-card': {
    type: 'id_card',
    number: 'X4RTBPFW4',
    surname: 'MARCHAND',
    givenNames: 'CAMILLE LOUISE',
    nationality: 'FRA',
    issuingCountry: 'FRA',
    birthDate: '1990-07-13',
    sex: 'F',
    issueDate: '2022-02-12',
    expiryDate: '2032-02-11',
  },
  'residence-permit': {
    type: 'residence_permit',
    number: 'Y7K42M918',
    surname: 'OKAFOR',
    givenNames: 'CHIDI EMEKA',
    nationality: 'NGA',
    issuingCountry: 'DEU',
    birthDate: '1985-03-02',
    issueDate: '2025-10-01',
    expiryDate: '2029-09-30',
  },
  'health-card': {
    type: 'other',
    title: 'Health insurance',
    number: '8072415936',
    // Drawn as MUÑOZ. PaddleOCR's model has no Ñ.
    surname: 'MUNOZ VIDAL',
    givenNames: 'MARTA',
    issuingCountry: 'ESP',
    birthDate: '1979-08-09',
    expiryDate: '2030-04-03',
  },
};

export function specimenImages(name: string) {
  const read = (side: string) => readFileSync(path.join(__dirname, `${name}-${side}.jpg`));
  return { front: read('front'), back: read('back') };
}
