import { readTypedCard, TODAY, typedSide } from '@test/cases/smartfill/typedCard';

import { extractFields } from '../extractFields';

const JANE = { surname: 'DOE', givenNames: 'JANE ANN' };

it.each([
  ['after its label', 'Surname: DOE\nGiven name(s): JANE ANN'],
  ['on one line with the next', 'Last name DOE First name JANE ANN'],
  ['beside its label', 'Nom        DOE\nPrénoms    JANE ANN'],
  ['under its label', 'Apellidos\nDOE\nNombre\nJANE ANN'],
  ['in a column', 'Name     Vornamen\nDOE      JANE ANN'],
  ['under a bilingual label', 'NOM / Surname\nDOE\nNOMBRE / NAME\nJANE ANN'],
  ['after a bilingual label', 'Surname/Nom DOE\nGiven names / Prénom(s) : JANE ANN'],
  ['under a label on two lines', 'Surname\nNom\nDOE\nGiven names\nPrénoms\nJANE ANN'],
  ['under an unknown language first', 'NAZWISKO / SURNAME\nDOE\nIMIONA / GIVEN NAMES\nJANE ANN'],
  ['under an unknown language last', 'Surname / Sloinne\nDOE\nForenames / Túsainm\nJANE ANN'],
  ['under a misread label', 'Sumame\nDOE\nG1ven narnes\nJANE ANN'],
  ['under a label whose slash is misread', 'Surname I Nom\nDOE\nGiven names l Prénoms\nJANE ANN'],
  [
    'under a numbered label',
    '1. Surname\nDOE\n2. Given names\nJANE ANN\n3. Date of birth 01.02.1990',
  ],
  ['in one field, with a comma', 'Name: DOE, JANE ANN'],
  ['on two lines under one label', 'Name/Nom\nDOE\nJANE ANN'],
  ['after Californian labels', 'LN DOE\nFN JANE ANN'],
  ['run into Californian labels', 'LNDOE\nFNJANE ANN'],
  ['after a colon, over an unknown label', 'Surname       : DOE\nClan\nOther names   : JANE ANN'],
])('reads a name %s', (_where, layout) => {
  expect(readTypedCard(layout).fields).toMatchObject(JANE);
});

it('guesses that a full name ends in the surname', () => {
  expect(readTypedCard('Name: JANE ANN DOE')).toMatchObject({
    fields: JANE,
    unsureFields: ['surname', 'givenNames'],
  });
});

it.each(['Surname\nHOLDER', 'Surname: HOLDER', 'Surname     HOLDER'])(
  'does not take the surname in %j for a label',
  (layout) => {
    expect(readTypedCard(layout).fields.surname).toBe('HOLDER');
  },
);

it('leaves a field empty rather than take the next label for its value', () => {
  expect(readTypedCard('Surname\nDate of birth\n01.02.1990').fields.surname).toBeUndefined();
});

it('shares out a row of values that OCR ran together', () => {
  const { fields } = readTypedCard(`
    Sex Nationality Date of birth
    F CAN 14 MAR 1988
    Date of issue    Date of expiry
    01 FEB 2022 31 JAN 2032`);

  expect(fields).toEqual({
    sex: 'F',
    nationality: 'CAN',
    birthDate: '1988-03-14',
    issueDate: '2022-02-01',
    expiryDate: '2032-01-31',
  });
});

it('reads both ends of a period of validity', () => {
  expect(readTypedCard('Validity: 01.02.2022 - 31.01.2032').fields).toEqual({
    issueDate: '2022-02-01',
    expiryDate: '2032-01-31',
  });
});

it.each([
  ['Nationality: BRITISH CITIZEN', 'GBR'],
  ['Nationalité: Française', 'FRA'],
  ['Staatsangehörigkeit: DEUTSCH', 'DEU'],
  ['Nacionalidad: MARRUECOS', 'MAR'],
  ['Nationality: IND', 'IND'],
  ['Nationality: PAPUA NEW GUINEA', 'PNG'],
])('reads "%s" as the nationality %s, and not as the issuer', (line, nationality) => {
  expect(readTypedCard(line).fields).toEqual({ nationality });
});

it.each([
  ['Document No. AB1234567', 'AB1234567'],
  ['Card number: 1234 5678 9012', '123456789012'],
  ['N° de permis D6101-40706-60905', 'D6101-40706-60905'],
  ['Permit No: ZU1234567 01.02.2030', 'ZU1234567'],
  ['DNI 99999999R', '99999999R'],
])('reads the number in "%s"', (line, number) => {
  expect(readTypedCard(line).fields.number).toBe(number);
});

it('takes an O among a number’s digits for a zero, and marks it', () => {
  expect(readTypedCard('Document No. AB12O4567')).toMatchObject({
    fields: { number: 'AB1204567' },
    unsureFields: ['number'],
  });
});

it('takes an Australian licence’s own number, not its card number', () => {
  const { fields } = readTypedCard('Card Number\n2 042 604 436\nLicence No.\n12345678');

  expect(fields.number).toBe('12345678');
});

it.each([
  'Personnr / Personal Id. No.\n820821-2384\nKortnr / Card No.\nXA0000002',
  'T.C. Kimlik No / TR Identity No\n12345678902\nSeri No / Document No\nXA0000002',
  '38208212384\nXA0000002\n21.08.1982',
])('takes the card’s number, not the personal one, from %j', (layout) => {
  expect(readTypedCard(layout).fields.number).toBe('XA0000002');
});

it('does not take a title for a misread label of the number', () => {
  expect(readTypedCard('IDENTITY CARD\n12345678902').unsureFields).toEqual(['number']);
});

it('reads a label that has lost its spaces', () => {
  expect(readTypedCard('DATEOFEXPIRY\n01 08 2031').unsureFields).toEqual([]);
});

it('parts a date from the number that it ran into', () => {
  const { fields } = readTypedCard('Card No  Expiry\nBAB18342601 01 2036');

  expect(fields).toEqual({ number: 'BAB183426', expiryDate: '2036-01-01' });
});

it.each([
  ['the value', 12, ['expiryDate']],
  ['its label', 2, []],
])('with a doubt of the engine’s in %s at %d, marks %j', (_where, place, marked) => {
  const page = typedSide('Expires 01.08.2031');
  page.lines[0].doubts = [place];

  expect(extractFields([page], TODAY).unsureFields).toEqual(marked);
});

it.each(['V-nummer', 'Ersatz-Nr.'])('does not take a "%s" for the permit’s own number', (label) => {
  const { fields } = readTypedCard(`RESIDENCE PERMIT      Y701001V5\n\n${label} 2712345678`);

  expect(fields.number).toBe('Y701001V5');
});

it('guesses the date over a label that has none of its own', () => {
  const reading = readTypedCard(
    'e-Visa\nBERLAKU HINGGA 19/04/2027\nValid until\n\n\n\n\n08/07/2033',
  );

  expect(reading.fields.expiryDate).toBe('2027-04-19');
  expect(reading.unsureFields).toContain('expiryDate');
});

it('marks a value when its label has one beside it and another under it', () => {
  const { unsureFields } = readTypedCard('Card number    AB1234567\nXY7654321');

  expect(unsureFields).toEqual(['number']);
});
