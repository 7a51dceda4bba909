export { attachmentSchema } from './schema';
export { withoutCopiesOf } from './services/copies';
export { openPdf, type PdfInPages, UnreadablePdfError } from './services/openPdf';
export { pickAttachment } from './services/pickAttachment';
export type { Attachment, NamedFile } from './types';
export { isPicture, isViewable, labelledAsPdf, photoFile } from './utils/fileKinds';
