import { z } from 'zod';

import { attachmentSchema } from '@/features/attachments/headless';
import type { IsoDate } from '@/lib/dates';
import { textOfAtMost } from '@/shared/schemas';

import { documentFieldsSchemaOn } from '../schema';
import { strings } from '../strings';
import type { DocumentFields, DocumentInput, DocumentSource, ReviewMarks } from '../types';
import { remainingMarks } from '../utils/reviewMarks';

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

const UNPRINTED_FIELDS = {
  profileId: z.string(),
  holderId: z.string().nullable(),
  passportId: z.string().nullable(),
  mrzRaw: z.string().nullable(),
  images: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  extra: extraRowsSchema,
  source: z.custom<DocumentSource>(),
  reviewMarks: z.custom<ReviewMarks>(),
  asRead: z.custom<DocumentFields>(),
};

export interface DocumentFormValues extends Omit<DocumentInput, 'extra'> {
  extra: z.infer<typeof extraRowsSchema>;
  /** The values that the marks were put on. */
  asRead: DocumentFields;
}

export function documentFormSchema(
  today: IsoDate,
): z.ZodType<DocumentFormValues, DocumentFormValues> {
  return documentFieldsSchemaOn(today).safeExtend(UNPRINTED_FIELDS);
}

export function toFormValues(input: DocumentInput): DocumentFormValues {
  return {
    ...input,
    asRead: input,
    extra: Object.entries(input.extra).map(([name, value]) => ({ name, value })),
  };
}

export function fromFormValues({ asRead, ...values }: DocumentFormValues): DocumentInput {
  const namedRows = values.extra.filter(({ name }) => name !== '');
  return {
    ...values,
    reviewMarks: remainingMarks(asRead, values),
    extra: Object.fromEntries(namedRows.map(({ name, value }) => [name, value])),
  };
}
