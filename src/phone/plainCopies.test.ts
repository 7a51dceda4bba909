import { storage } from '@test/fakes/expoFileSystem';

import { removeOldExports, sweepPlainCopies } from './plainCopies';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));

beforeEach(() => storage.reset());
afterEach(() => jest.restoreAllMocks());

it.each([
  'Caches/Exports/1/Family.csv',
  'Caches/Camera/1.jpg',
  'Caches/DocumentPicker/1.pdf',
  'Caches/ImageManipulator/1.jpg',
  'Caches/ImagePicker/1.heic',
  'tmp/app.stampfold-Inbox/Visa.pdf',
])('removes %s', (path) => {
  storage.put(`/app/${path}`);

  sweepPlainCopies();

  expect(storage.files.size).toBe(0);
});

it('leaves the wallet and the system’s files alone', () => {
  storage.put('/app/Documents/wallet/wallet.db');
  storage.put('/app/tmp/CFNetworkDownload.tmp');

  sweepPlainCopies();

  expect(storage.files.size).toBe(2);
});

it('carries on past a folder that cannot be removed', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage.put('/app/Caches/Camera/1.jpg');
  storage.put('/app/Caches/ImagePicker/1.jpg');
  storage.undeletable.add('/app/Caches/Camera');

  sweepPlainCopies();

  expect([...storage.files.keys()]).toEqual(['/app/Caches/Camera/1.jpg']);
});

it('removes an old export on return, and spares a new one and a picked file', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  storage.put('/app/Caches/Exports/1/Old.csv');
  storage.put('/app/Caches/DocumentPicker/1.pdf');
  now.mockReturnValue(1_060_001);
  storage.put('/app/Caches/Exports/2/New.csv');

  removeOldExports(60_000);

  expect([...storage.files.keys()]).toEqual([
    '/app/Caches/DocumentPicker/1.pdf',
    '/app/Caches/Exports/2/New.csv',
  ]);
});
