import { z } from 'zod';

import { textOfAtMost } from '@/shared/schemas';

import { documentFieldsSchema } from '../schema';
import { strings } from '../strings';
import type { DocumentInput, DocumentSource, ReviewMarks } from '../types';

const extraRowsSchema = z
  .array(z.object({ name: textOfAtMost(60), value: textOfAtMost(500) }))
  .superRefine((rows, context) => {
    rows.forEach(({ name, value }, index) => {
      const path = [index, 'name'];
      if (name === '' && value !== '') {
        context.addIssue({ code: 'custom', path, message: strings.extraNeedsName });
      }
      if (name !== '' && rows.findIndex((row) => row.name === name) < index) {
        context.addIssue({ code: 'custom', path, message: strings.extraNameTaken });
      }
    });
  });

export const documentFormSchema = documentFieldsSchema.safeExtend({
  profileId: z.string(),
  holderId: z.string().nullable(),
  passportId: z.string().nullable(),
  mrzRaw: z.string().nullable(),
  images: z.array(z.string()),
  extra: extraRowsSchema,
  source: z.custom<DocumentSource>(),
  reviewMarks: z.custom<ReviewMarks>(),
});

export type DocumentFormValues = z.infer<typeof documentFormSchema>;

export function toFormValues(input: DocumentInput): DocumentFormValues {
  return { ...input, extra: Object.entries(input.extra).map(([name, value]) => ({ name, value })) };
}

export function fromFormValues(values: DocumentFormValues): DocumentInput {
  const namedRows = values.extra.filter(({ name }) => name !== '');
  return {
    ...values,
    extra: Object.fromEntries(namedRows.map(({ name, value }) => [name, value])),
  };
}
