import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

const mockLoaded: string[] = [];

function mockNoteLoad(name: string) {
  mockLoaded.push(name);
  return jest.requireActual(name);
}

// Each part of the reader imports at least one of these.
jest.mock('./ber/errors', () => mockNoteLoad('./ber/errors'));
jest.mock('./crypto/hashes', () => mockNoteLoad('./crypto/hashes'));
jest.mock('./crypto/curves', () => mockNoteLoad('./crypto/curves'));
jest.mock('./portrait/jpeg2000', () => mockNoteLoad('./portrait/jpeg2000'));
jest.mock('des.js', () => mockNoteLoad('des.js'));

it('loads no protocol, cipher or JPEG 2000 code until a read starts', async () => {
  const services = await createTestServices({ pro: true });
  await storeDocument(services);
  await launchApp(services);
  await tap(/Maya Raman/);
  await tap(/^Verify with NFC/);
  await tap('Continue');
  expect(mockLoaded).toEqual([]);

  await tap('Start reading');

  expect(mockLoaded).toHaveLength(5);
});
