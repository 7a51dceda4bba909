import { useController, useFormContext, useWatch } from 'react-hook-form';

import { type FieldProps, TextButton } from '@/shared/components';

import { strings } from '../strings';
import type { DocumentField, DocumentFields, MarkedField, ReviewMarks } from '../types';
import type { DocumentFormValues } from './formValues';
import { MARK_TONES } from '../utils/appearance';
import { FIELD_LABELS } from '../utils/labels';
import { remainingMarks } from '../utils/reviewMarks';

/** The marks of the fields that have been neither corrected nor confirmed. */
export function useReviewMarks(): { marks: ReviewMarks; confirmField(field: MarkedField): void } {
  const { getValues, setValue } = useFormContext<DocumentFormValues>();
  const marks = useWatch({
    compute: (values: DocumentFormValues) => remainingMarks(values.asRead, values),
  });
  return {
    marks,
    confirmField(name) {
      const { [name]: mark, ...others } = getValues('reviewMarks');
      if (mark) setValue('reviewMarks', others, { shouldDirty: true });
    },
  };
}

interface BoundField<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

/** The props of one field of the form. */
export function useDocumentField<Name extends DocumentField>(
  name: Name,
): BoundField<DocumentFields[Name]> {
  const { field, fieldState } = useController<DocumentFields>({ name });
  const { marks, confirmField } = useReviewMarks();
  const label = FIELD_LABELS[name];
  const mark = marks[name];

  return {
    label,
    value: field.value as DocumentFields[Name],
    error: fieldState.error?.message,
    caution: mark && {
      text: strings.marks[mark],
      tone: MARK_TONES[mark],
      action: (
        <TextButton
          label={strings.confirm}
          spokenLabel={strings.confirmField(label)}
          onPress={() => confirmField(name)}
        />
      ),
    },
    onChange: field.onChange,
  };
}
