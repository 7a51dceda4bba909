import type { Pdf } from '@/lib/services/pdfs';
import { File, storage } from '@test/fakes/expoFileSystem';

import { phonePdfs } from './pdfs';

// Like native/PdfPages: it reads the file as it opens, and knows it by its address afterwards.
const openPages = new Map<string, string[]>();
const mockNative = {
  async open(uri: string) {
    const { isLocked = false, pages = [] } = JSON.parse(
      Buffer.from(await new File(uri).bytes()).toString(),
    );
    if (pages.length > 0) openPages.set(uri, pages);
    return { isLocked, pageCount: pages.length };
  },
  drawPage: async (uri: string, index: number, width: number, height: number, top: number) =>
    `${openPages.get(uri)![index]} at ${width} by ${height} from ${top}`,
  close: async (uri: string) => void openPages.delete(uri),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));
jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({}));

const PART = { width: 20, height: 30, top: 5 };

function open(contents: object) {
  return phonePdfs.open(Buffer.from(JSON.stringify(contents))) as Promise<Pdf>;
}

beforeEach(() => storage.reset());

it('draws a page after the plain copy has gone', async () => {
  const pdf = await open({ pages: ['letter', 'visa'] });

  expect(storage.files.size).toBe(0);
  expect(await pdf.drawPage(1, PART)).toBe('visa at 20 by 30 from 5');
});

it('closes one PDF and leaves another open', async () => {
  const visa = await open({ pages: ['visa'] });
  const policy = await open({ pages: ['policy'] });

  await visa.close();

  expect(await policy.drawPage(0, PART)).toMatch(/^policy/);
});

it.each([
  ['locked', { isLocked: true }],
  ['damaged', { pages: [] }],
])('tells that a PDF is %s', async (problem, contents) => {
  expect(await open(contents)).toBe(problem);
});

it('leaves no plain copy when the module fails', async () => {
  jest.spyOn(mockNative, 'open').mockRejectedValueOnce(new Error('Out of memory'));

  await expect(open({})).rejects.toThrow('Out of memory');

  expect(storage.files.size).toBe(0);
});
