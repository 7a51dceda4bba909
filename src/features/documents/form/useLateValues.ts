import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { DocumentInput } from '../types';
import type { DocumentFormValues } from './formValues';
import { DOCUMENT_FIELDS } from '../utils/labels';

/** Puts what a slower reading finds into the fields that the user has not changed. */
export function useLateValues(
  { getValues, setValue }: UseFormReturn<DocumentFormValues>,
  later?: Promise<Partial<DocumentInput>>,
): void {
  useEffect(() => {
    later?.then((found) => {
      const marks = { ...getValues('reviewMarks') };
      for (const field of DOCUMENT_FIELDS) {
        const isEdited = getValues(field) !== getValues('asRead')[field];
        if (found[field] === undefined || isEdited) continue;
        setValue(field, found[field]);
        setValue(`asRead.${field}`, found[field]);
        delete marks[field];
        if (found.reviewMarks?.[field]) marks[field] = found.reviewMarks[field];
      }
      setValue('reviewMarks', marks);
    });
  }, [later, getValues, setValue]);
}
