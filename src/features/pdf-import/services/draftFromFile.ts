import { fromBase64 } from '@exodus/bytes/base64.js';

import {
  type Attachment,
  isPicture,
  labelledAsPdf,
  openPdf,
  type PdfInPages,
  UnreadablePdfError,
} from '@/features/attachments/headless';
import type { Draft } from '@/features/documents';
import { fillFromPages } from '@/features/smart-fill/headless';
import type { Services } from '@/lib/services';

import { strings } from '../strings';

// The details come first, at most behind a covering letter. The rest is terms and conditions.
const MOST_PAGES_READ = 3;

/** A damaged page is left out. */
async function drawFirstPages(pdf: PdfInPages): Promise<Uint8Array[]> {
  const jpegs = [];
  for (let index = 0; index < Math.min(pdf.pageCount, MOST_PAGES_READ); index += 1) {
    const image = await pdf.drawPage(index).catch(() => null);
    if (image) jpegs.push(fromBase64(image.base64));
  }
  if (jpegs.length === 0) throw new UnreadablePdfError('damaged');
  return jpegs;
}

/** The readers take files, so each image is one until it has been read. */
async function readImages(
  services: Services,
  images: Uint8Array[],
  kept: Attachment,
): Promise<Draft> {
  const { tempFiles } = services;
  const uris: string[] = [];
  try {
    for (const image of images) uris.push(await tempFiles.write('page.jpg', image));
    const draft = await fillFromPages(services, uris);
    return { ...draft, values: { ...draft.values, attachments: [kept] } };
  } finally {
    await Promise.all(uris.map((uri) => tempFiles.remove(uri)));
  }
}

/** Review's draft, with the file kept. A picture, such as an e-visa's screenshot, is one page. */
export async function draftFromFile(services: Services, file: Attachment): Promise<Draft> {
  if (isPicture(file)) return readImages(services, [await services.files.read(file.path)], file);

  const pdf = await openPdf(services, file);
  const pages = await drawFirstPages(pdf).finally(() => pdf.close());
  const draft = await readImages(services, pages, labelledAsPdf(file));
  if (pdf.pageCount <= MOST_PAGES_READ) return draft;

  const notices = [draft.notice, strings.startOnly(pdf.pageCount)];
  return { ...draft, notice: notices.filter(Boolean).join(' ') };
}
