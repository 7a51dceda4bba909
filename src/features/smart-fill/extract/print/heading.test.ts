import { readTypedCard } from '@test/cases/smartfill/typedCard';

import { readHeading } from './heading';

it.each([
  ['EUROPEAN UNION\nREPUBBLICA ITALIANA\nCARTA DI IDENTITÀ', 'id_card', 'ITA'],
  ['Ontario Driver’s Licence', 'driver_licence', 'CAN'],
  ['ESTADOS UNIDOS MEXICANOS\nTARJETA DE RESIDENTE', 'residence_permit', 'MEX'],
  ['REPUBLIQUE FRANGAISE\nTITRE DE SEJOUF', 'residence_permit', 'FRA'],
])('is sure of the type and issuer of %j', (heading, type, issuingCountry) => {
  expect(readTypedCard(heading)).toMatchObject({
    fields: { type, issuingCountry },
    unsureFields: [],
  });
});

it.each([
  ['PRAWO JAZDY', 'POL'],
  ['A   FÜHRERSCHEIN', 'AUT'],
  ['GEORGIA DRIVING LICENCE', 'GEO'],
  ['USA\nGEORGIA DRIVER’S LICENSE', 'USA'],
])('guesses the issuer of "%s"', (heading, issuingCountry) => {
  expect(readTypedCard(heading)).toMatchObject({
    fields: { issuingCountry },
    unsureFields: ['issuingCountry'],
  });
});

it('does not take a nationality in the title for the issuer', () => {
  const box = { left: 0, top: 0, width: 600, height: 40 };

  const { fields } = readHeading([[{ text: 'CERTIFICATE OF INDIAN STATUS', box }]]);

  expect(fields.issuingCountry).toBeUndefined();
});

it('guesses the issuer of a permit that names no country from the language of its title', () => {
  expect(readTypedCard('KARTA POBYTU')).toMatchObject({
    fields: { type: 'residence_permit', issuingCountry: 'POL' },
    unsureFields: ['issuingCountry'],
  });
});

it.each(['PERMIS DE CONDUIRE', 'CARTE D’IDENTITÉ', 'PERMISO DE CONDUCIR'])(
  'does not take "%s", which many countries print, for one country’s title misread',
  (title) => {
    expect(readTypedCard(title).fields.issuingCountry).toBeUndefined();
  },
);

it('does not take a doubtful letter in an emblem for a country’s sign', () => {
  const box = { left: 0, top: 0, width: 40, height: 40 };

  const { fields } = readHeading([[{ text: 'A', box, doubts: [0] }]]);

  expect(fields.issuingCountry).toBeUndefined();
});
