const FILE = 'type,number,surname,issuingCountry\npassport,ZE000509,Müller,DEU';
const NodeBuffer = globalThis.Buffer;

afterEach(() => {
  globalThis.Buffer = NodeBuffer;
});

it.each(['utf8', 'utf16le', 'latin1'])(
  'reads %s as a phone must, with Expo’s decoder and no Buffer',
  (encoding) => {
    const bytes = new Uint8Array(NodeBuffer.from(FILE, encoding));
    delete globalThis.Buffer;

    const { readDocumentsCsv } = require('./utils/readDocumentsCsv');

    expect(readDocumentsCsv(bytes, '2027-01-07').rows).toMatchObject([{ surname: 'Müller' }]);
  },
);
