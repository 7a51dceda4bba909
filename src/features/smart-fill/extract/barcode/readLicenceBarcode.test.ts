import { readTypedCard } from '@test/cases/smartfill/typedCard';

const VERSION_10 = 'ANSI 636014100002DL00410278ZC03190024DL';

function read(elements, header = VERSION_10) {
  return readTypedCard('', '', [`@\n\x1e\r${header}${elements.join('\n')}\rZCZCAY\r`]);
}

it('reads a US licence', () => {
  const elements =
    'DAQI1234568 DCSRIVERA DACMAYA DADELENA DBB03041991 DBA03042032 DBD06182024 DBC2 DCGUSA';

  expect(read(elements.split(' '))).toMatchObject({
    fields: {
      type: 'driver_licence',
      number: 'I1234568',
      surname: 'RIVERA',
      givenNames: 'MAYA ELENA',
      issuingCountry: 'USA',
      birthDate: '1991-03-04',
      sex: 'F',
      issueDate: '2024-06-18',
      expiryDate: '2032-03-04',
    },
    unsureFields: [],
  });
});

it.each([
  ['version 0', 'AAMVA6360050001DL00290182DL'],
  ['version 1', 'ANSI 6360000102DL00390187ZV02260031DL'],
  ['version 3', 'ANSI 636015030002DL00410217ZT02580015DL'],
  ['wrong offsets', 'ANSI 636014080001DL00000000DL'],
  ['Alberta’s letters for offsets', 'ANSI 604432030001DLabacDL'],
  ['no subfile type before the data', 'ANSI 636014040001DL00310200'],
])('finds the first element after a header with %s', (_name, header) => {
  expect(read(['DAQ12345678'], header).fields.number).toBe('12345678');
});

it.each([
  [['DAADOE,JANE,ANN']],
  [['DAADOE$JANE$ANN']],
  [['DABDOE   ', 'DACJANE  ', 'DADANN']],
  [['DCSDOE', 'DCTJANE,ANN']],
  [['DCSDOE,', 'DCTJANE ANN', 'DADANN']],
  [['DCSDOE', 'DACJANE ANN', 'DADNONE']],
])('reads the names in %j', (elements) => {
  expect(read(elements).fields).toMatchObject({ surname: 'DOE', givenNames: 'JANE ANN' });
});

it.each([
  ['DBA20311109', '2031-11-09'],
  ['DBA11092031', '2031-11-09'],
  ['DBA2031-11-09', '2031-11-09'],
  ['DBA02302031', undefined],
  ['DBA12319999', undefined],
])('reads %s as the expiry date %s', (element, date) => {
  expect(read([element]).fields.expiryDate).toBe(date);
});

it.each([
  ['DBC1', 'M'],
  ['DBCF', 'F'],
  ['DBC9', 'X'],
])('reads %s as the sex %s', (element, sex) => {
  expect(read([element]).fields.sex).toBe(sex);
});

it('takes Canada from the province when no country is given', () => {
  expect(read(['DAJON']).fields.issuingCountry).toBe('CAN');
});

it('tells a state ID card from a licence', () => {
  expect(read(['DAQ12345678'], 'ANSI 636014090001ID00310200ID').fields.type).toBe('id_card');
});

it('marks a name that the issuer cut short', () => {
  expect(read(['DCSWOLFESCHLEGEL', 'DDET', 'DCGUSA']).unsureFields).toEqual(['surname']);
});

it('keeps the address, without the ZIP code’s padding', () => {
  const { extra } = read(['DAG418 ALDER ST', 'DAISALEM', 'DAJOR', 'DAK973010000  ']);

  expect(extra).toEqual({ Address: '418 ALDER ST, SALEM, OR 97301' });
});

it('takes nothing from another kind of barcode', () => {
  expect(readTypedCard('', '', ['M1DOE/JANE EABC123 YULFRAAC 0834']).fields).toEqual({});
});

it.each(['DAAMARSH,OWEN,,JR', 'DAAMARSH,OWEN JR'])(
  'leaves the suffix in %s out of the name',
  (element) => {
    expect(read([element]).fields.givenNames).toBe('OWEN');
  },
);

describe('magnetic-stripe tracks, as in British Columbia', () => {
  const TRACKS =
    '%BCKELOWNA^OKAFOR,$NINA GRACE^12 ORCHARD RD$KELOWNA BC  V1Y 1A1^?;6360287654321=290519880517=?' +
    '_%0AV1Y1A1                     F168 61BLKBRN                          ABCDEFGHIJK?';

  it('are read', () => {
    expect(readTypedCard('', '', [TRACKS]).fields).toEqual({
      type: 'driver_licence',
      number: '7654321',
      surname: 'OKAFOR',
      givenNames: 'NINA GRACE',
      issuingCountry: 'CAN',
      birthDate: '1988-05-17',
      sex: 'F',
      expiryDate: '2029-05-17',
    });
  });

  it('leave the day a guess when the licence ends outside the month of birth', () => {
    const { unsureFields } = readTypedCard('', '', [TRACKS.replace('=2905', '=2902')]);

    expect(unsureFields).toContain('expiryDate');
  });
});
