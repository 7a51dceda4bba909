export { attachmentSchema } from './schema';
export { withoutCopiesOf } from './services/copies';
export { drawPage, openPdf, UnreadablePdfError } from './services/pdfPages';
export { pickAttachment } from './services/pickAttachment';
export type { Attachment, NamedFile } from './types';
export { isPicture, isViewable, labelledAsPdf, photoFile } from './utils/fileKinds';
