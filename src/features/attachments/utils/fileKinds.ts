import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Attachment, NamedFile } from '../types';

const PDF_MIME = 'application/pdf';
const PDF_NAME = /\.pdf$/i;

export function isPicture({ mime }: NamedFile): boolean {
  return mime === 'image/jpeg' || mime === 'image/png';
}

/** Mail and download apps often give a file no type. */
function isPdf({ name, mime }: NamedFile): boolean {
  return mime === PDF_MIME || PDF_NAME.test(name);
}

export function isViewable(file: NamedFile): boolean {
  return isPicture(file) || isPdf(file);
}

/** For a file that proved to be a PDF. Android's apps go by its type, and iOS's by its name. */
export function labelledAsPdf(attachment: Attachment): Attachment {
  const { name } = attachment;
  return { ...attachment, mime: PDF_MIME, name: PDF_NAME.test(name) ? name : `${name}.pdf` };
}

export function iconOf(file: NamedFile): string {
  return isPicture(file) ? icons.photo : icons.page;
}

/** A document's sealed photo, named after its place among the others. */
export function photoFile(path: string, index: number): NamedFile {
  return { path, name: strings.photoName(index + 1), mime: 'image/jpeg' };
}
