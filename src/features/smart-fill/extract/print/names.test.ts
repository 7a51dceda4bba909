import { readTypedCard, TODAY, typedSide } from '@test/cases/smartfill/typedCard';

import { extractFields } from '../extractFields';

it.each([
  ['Italian', 'COGNOME', 'NOME'],
  ['Portuguese', 'APELIDO(S)', 'NOME(S)'],
  ['Dutch', 'Naam', 'Voornamen'],
  ['Polish', 'NAZWISKO', 'IMIONA'],
  ['Czech, without its accents', 'PRIJMENI', 'JMENO'],
  ['Slovene', 'Priimek', 'Ime'],
  ['Romanian', 'Nume', 'Prenume'],
  ['Swedish', 'Efternamn', 'Förnamn'],
  ['Finnish', 'Sukunimi', 'Etunimet'],
  ['Lithuanian', 'Pavardė', 'Vardas'],
])('knows the labels of names in %s', (_language, surname, given) => {
  expect(readTypedCard(`${surname}\nROSSI\n${given}\nBIANCA`)).toMatchObject({
    fields: { surname: 'ROSSI', givenNames: 'BIANCA' },
    unsureFields: [],
  });
});

it('keeps both lines of a two-part surname', () => {
  const { fields } = readTypedCard('APELLIDOS\nSERRANO\nVIDAL\nNOMBRE\nMARTA');

  expect(fields.surname).toBe('SERRANO VIDAL');
});

it('does not take a name’s S for the plural of its label', () => {
  expect(readTypedCard('Surname SMITH').fields.surname).toBe('SMITH');
});

it.each([
  'Name\nBRANDT\nGEB. GABLER\nVornamen\nERIKA',
  'Name\nBRANDT\n[b GABLER\nVornamen\nERIKA',
  '[a] Name/Surname\n[b] Geburtsname/Name at birth\n[a] BRANDT\n[b] GABLER\nVornamen\nERIKA',
])('keeps the name at birth out of the surname in %j', (layout) => {
  expect(readTypedCard(layout).fields.surname).toBe('BRANDT');
});

it.each(['NAMEN Vornamen/SURNAMES Forenames', 'Surname and given names'])(
  'reads two lines under "%s"',
  (label) => {
    expect(readTypedCard(`${label}\nAL HASSAN\nOmar`)).toMatchObject({
      fields: { surname: 'AL HASSAN', givenNames: 'Omar' },
      unsureFields: [],
    });
  },
);

it('takes the capitals in a full name for the surname', () => {
  const { fields } = readTypedCard('Name: Thi Lan NGUYEN');

  expect(fields).toEqual({ surname: 'NGUYEN', givenNames: 'Thi Lan' });
});

it('starts a guessed surname at its particle', () => {
  expect(readTypedCard('Name: Anna van der Berg').fields.surname).toBe('van der Berg');
});

it('takes the Latin line of a name that is printed in Greek too', () => {
  const { fields } = readTypedCard(
    'HELLENIC REPUBLIC\nSURNAME\nBAAXOY\nVLACHOU\nGIVEN NAME\nEAENH\nELENI',
  );

  expect(fields).toMatchObject({ surname: 'VLACHOU', givenNames: 'ELENI' });
});

it('marks a name on a Serbian card that may be Cyrillic', () => {
  const { unsureFields } = readTypedCard('SERBIA IDENTITY CARD\nSurname\nTECT');

  expect(unsureFields).toEqual(['surname']);
});

it('guesses the surname over the given names when its label is lost', () => {
  expect(readTypedCard('IDENTITY CARD\nBarros Freitas\nGiven name\nAna')).toMatchObject({
    fields: { surname: 'Barros Freitas', givenNames: 'Ana' },
    unsureFields: ['surname', 'givenNames'],
  });
});

it('marks a name when a second label of its kind has another, such as a parent’s', () => {
  expect(readTypedCard('Surname\nNOWAK\nGiven names\nJAN\n\nGiven names\nADAM EWA')).toMatchObject({
    fields: { givenNames: 'JAN' },
    unsureFields: ['givenNames'],
  });
});

it('does not pass off the name at birth as a surname that OCR missed', () => {
  const { fields } = readTypedCard('Surname\n\nGiven names\nEWA\nMaiden name\nWOJCIK');

  expect(fields.surname).toBeUndefined();
});

it('reads on after the comma that ends an unlabelled surname', () => {
  const { fields } = readTypedCard('DRIVER’S LICENCE\nTESTCARD,\nROBERT JAMES');

  expect(fields).toMatchObject({ surname: 'TESTCARD', givenNames: 'ROBERT JAMES' });
});

it('does not take a title on two lines for a name', () => {
  const { fields } = readTypedCard('RESIDENCE\nPERMIT\n\nValid until\n01.02.2030');

  expect(fields.surname).toBeUndefined();
});

it('reads a surname whose label shares its line with that of the name at birth', () => {
  const { fields } = readTypedCard(
    '[a] Name/Surname/Nom [b] Geburtsname/Name at birth\n[a] BRANDT\n[b] GABLER\nVornamen\nERIKA',
  );

  expect(fields.surname).toBe('BRANDT');
});

it.each([
  ['a degree', 'Nováková, PhDr.', 'Nováková'],
  ['a partner’s name', 'de Vries e/v Molenaar', 'de Vries'],
])('leaves %s out of a name', (_what, printed, surname) => {
  expect(readTypedCard(`Surname\n${printed}`).fields.surname).toBe(surname);
});

it('keeps the second surname when OCR missed the given names', () => {
  const { fields } = readTypedCard('Primer apellido\nSERRANO\nSegundo apellido\nVIDAL');

  expect(fields.surname).toBe('SERRANO VIDAL');
});

it('does not read on into the heading of a letter’s next section', () => {
  expect(
    readTypedCard('Given name\nANN\nFamily name\nWRIGHT\nPASSPORT DETAILS').fields.surname,
  ).toBe('WRIGHT');
});

it('guesses the names on a licence that has no labels for them', () => {
  expect(readTypedCard('DRIVER LICENCE\nCITIZEN\nJENNY')).toMatchObject({
    fields: { surname: 'CITIZEN', givenNames: 'JENNY' },
    unsureFields: ['surname', 'givenNames'],
  });
});

it('marks a name at birth that is all OCR read under the surname’s label', () => {
  expect(readTypedCard('Surname\n[b] GABLER').unsureFields).toEqual(['surname']);
});

it.each([
  ['Anna Maria', []],
  ['ANNA MARIA', ['surname']],
])('with a faint space in "%s", marks %j', (name, marked) => {
  const page = typedSide(`Surname\n${name}`);
  page.lines[1].doubts = [4];

  expect(extractFields([page], TODAY).unsureFields).toEqual(marked);
});

it('marks a name whose second line stands apart, like a label that we do not know', () => {
  const page = typedSide('Nome\nBianca\nCognome\nRossi\nProfessione');
  page.lines[2].box.top += 8;
  page.lines[4].box.top += 6;

  expect(extractFields([page], TODAY).unsureFields).toEqual(['surname']);
});

it('reads a particle that starts with an apostrophe', () => {
  expect(readTypedCard('Surname\nvan ’t Hoff').fields.surname).toBe('van ’t Hoff');
});

it('takes the name over an address, and neither the street nor a notice', () => {
  const { fields } = readTypedCard('DRIVER LICENCE\nSAMUEL REID\n1 FIRST ST\n\nORGAN\nDONOR');

  expect(fields).toMatchObject({ surname: 'REID', givenNames: 'SAMUEL' });
});

it('does not take FNU, which stands for an unknown name, for a label', () => {
  expect(readTypedCard('Given names\nFNU RAHUL').fields.givenNames).toBe('FNU RAHUL');
});
