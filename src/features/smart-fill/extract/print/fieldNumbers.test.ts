import { readTypedCard } from '@test/cases/smartfill/typedCard';

it('reads a UK licence, without the title and the issue number', () => {
  const result = readTypedCard(`
    UK    DRIVING LICENCE
          1. MORGAN
          2. MRS SARAH
             MEREDYTH
          3. 11.03.1976 FRANCE
          4a. 19.01.2023 4c. DVLA
          4b. 18.01.2033
          5. MORGA753116SM9IJ 35`);

  expect(result).toMatchObject({
    fields: {
      type: 'driver_licence',
      issuingCountry: 'GBR',
      surname: 'MORGAN',
      givenNames: 'SARAH MEREDYTH',
      birthDate: '1976-03-11',
      issueDate: '2023-01-19',
      expiryDate: '2033-01-18',
      number: 'MORGA753116SM9IJ',
    },
    extra: { 'Place of birth': 'FRANCE', 'Issued by': 'DVLA' },
    unsureFields: [],
  });
});

it('reads a German licence, whose years have two digits', () => {
  const { fields } = readTypedCard(`
    D   FÜHRERSCHEIN BUNDESREPUBLIK DEUTSCHLAND
        1.   Müller-Weiß
        2.   Erika
        3.   12.08.64 Berlin
        4a.  19.03.21    4c. Landratsamt Musterhausen
        4b.  18.03.36
        5.   B072RRE2155`);

  expect(fields).toEqual({
    type: 'driver_licence',
    issuingCountry: 'DEU',
    surname: 'Müller-Weiß',
    givenNames: 'Erika',
    birthDate: '1964-08-12',
    issueDate: '2021-03-19',
    expiryDate: '2036-03-18',
    number: 'B072RRE2155',
  });
});

it('reads a Dutch licence, whose numbers have no full stops', () => {
  const { fields } = readTypedCard(`
    NL   RIJBEWIJS
         1 de Bruijn
         2 Willeke L
         3 10.03.1965 Delft
         4a 14.11.2024 4b 14.11.2034
         5 5094962111`);

  expect(fields).toMatchObject({
    issuingCountry: 'NLD',
    surname: 'de Bruijn',
    expiryDate: '2034-11-14',
    number: '5094962111',
  });
});

it('joins a Spanish licence’s two surnames', () => {
  const { fields } = readTypedCard(`
    1. SERRANO
       VIDAL
    2. MARTA
    3. 09-08-1979 ESPAÑA`);

  expect(fields).toMatchObject({ surname: 'SERRANO VIDAL', givenNames: 'MARTA' });
});

it.each([
  '4a. 03.04.2021 4b. 02.04.2031 4c. MIT-UCO',
  '4a.03/04/2021 4c.MIT-UCO 4b.02/04/2031',
  '4a03.04.21 4b02.04.31',
  '4a. 2021-04-03 4b. 2031-04-02',
  '4a. 2021.04.03. 4b. 2031.04.02.',
  '4a. 3. 4. 2021 4b. 2. 4. 2031',
  '4A) 03 APR 2021 4B) 02 APR 2031',
  'da. 03,04,2021 46. 02.04. 2031',
  'Aa, 03-04-21 4h. 02-04-31',
  '4 a 03 04 21 4 b 02 04 31',
])('is sure of both dates in "%s"', (line) => {
  const { fields, unsureFields } = readTypedCard(`DRIVING LICENCE  MALTA\n${line}`);

  expect(fields).toMatchObject({ issueDate: '2021-04-03', expiryDate: '2031-04-02' });
  expect(unsureFields).toEqual([]);
});

it.each(['3. 04.05.88', '3.04.05.88', '3.04.05.1988', '3 04 05 1988', '3. 04/05/88 ROMA (RM)'])(
  'does not take the field’s number for the day in "%s"',
  (line) => {
    expect(readTypedCard(line).fields.birthDate).toBe('1988-05-04');
  },
);

it('knows field numbers that OCR has read as letters', () => {
  const { fields } = readTypedCard('l. NOVAK\nZ. JAN\n3. 01.02.1980\nS. EA 123456');

  expect(fields).toMatchObject({ surname: 'NOVAK', givenNames: 'JAN', number: 'EA123456' });
});

it('does not take the surname HOLDER for a label', () => {
  expect(readTypedCard('1. HOLDER\n2. JAN\n4b. 01.02.2030').fields.surname).toBe('HOLDER');
});

it('repairs a UK number by its pattern, and marks it', () => {
  const { fields, unsureFields } = readTypedCard('4b. 04.01.2033\n5. HARTL7O31160J9AB 35');

  expect(fields.number).toBe('HARTL703116OJ9AB');
  expect(unsureFields).toContain('number');
});

it('takes nothing from the key on the back', () => {
  const key = `
    1. Name 2. Vorname 3. Geburtsdatum und -ort 4a. Ausstellungsdatum
    4b. Ablaufdatum 4c. Ausstellungsbehörde 5. Führerscheinnummer
    10. Gültig ab 11. Gültig bis 12. Beschränkungen
    B   19.01.96   10.03.46`;

  expect(readTypedCard('3. 11.03.1976', key).fields).toEqual({
    type: 'driver_licence',
    birthDate: '1976-03-11',
  });
});

it('reads the front of a US licence, where field 5 is not the number', () => {
  const { fields } = readTypedCard(`
    NEW MEXICO    DRIVER'S LICENSE
    4d DLN 512 345 678     4a ISS 06/18/2024
    3 DOB 03/04/1991       4b EXP 03/04/2032
    1 RIVERA
    2 MAYA ELENA
    8 418 ALDER ST
    15 SEX F 16 HGT 5-06
    5 DD 0012345678901`);

  expect(fields).toEqual({
    type: 'driver_licence',
    issuingCountry: 'USA',
    number: '512345678',
    surname: 'RIVERA',
    givenNames: 'MAYA ELENA',
    sex: 'F',
    birthDate: '1991-03-04',
    issueDate: '2024-06-18',
    expiryDate: '2032-03-04',
  });
});

it('keeps an Ontario licence’s label out of the surname', () => {
  const { fields } = readTypedCard('1,2 NAME/ NOM\nDOE,\nJOHN\n4b EXP/ EXP. 2029/04/23');

  expect(fields).toMatchObject({ surname: 'DOE', givenNames: 'JOHN' });
});

it('reads the field numbers of a licence whose dates stand under them', () => {
  const { fields } = readTypedCard(`
    MASSACHUSETTS DRIVER LICENSE
    4a ISS        4b EXP        3 DOB
    03/18/2018    01/20/2028    03/18/2001
    SAMPLE
    2 SUSAN`);

  expect(fields.givenNames).toBe('SUSAN');
});

it('keeps given names that wrap together when the surname’s number is lost', () => {
  const { fields } = readTypedCard(`
    DRIVING LICENCE
        ADEYEMI
    2.  TOBIAS AYODELE
        CHRISTOPHER
    3.  25.03.2007`);

  expect(fields).toMatchObject({ surname: 'ADEYEMI', givenNames: 'TOBIAS AYODELE CHRISTOPHER' });
});

it('reads the numbered fields of a US state’s ID card', () => {
  const reading = readTypedCard('OHIO IDENTIFICATION CARD\n4d TL482917\n1 DOE\n2 JANE');

  expect(reading).toMatchObject({
    fields: { type: 'id_card', number: 'TL482917', surname: 'DOE', givenNames: 'JANE' },
    unsureFields: [],
  });
});

it('parts a birth date from the field’s number that ran into it, and marks it', () => {
  const { fields, unsureFields } = readTypedCard('RIJBEWIJS\n317.02.1981\n4b 01.11.2034');

  expect(fields.birthDate).toBe('1981-02-17');
  expect(unsureFields).toContain('birthDate');
});

it('takes no number from a licence’s one-line zone', () => {
  const { fields } = readTypedCard('RIJBEWIJS\nD1NLD1509496211 15M2Z6KC47X2W71');

  expect(fields.number).toBeUndefined();
});
