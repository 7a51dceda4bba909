import type { z } from 'zod';

import type { attachmentSchema } from './schema';

/** A file that a plan or a document keeps. */
export type Attachment = z.infer<typeof attachmentSchema>;

/** A sealed file, with the name and type that another app is to see. */
export type NamedFile = Pick<Attachment, 'name' | 'path' | 'mime'>;
