import { useController } from 'react-hook-form';

import { type FieldProps, TextButton } from '@/shared/components';

import { strings } from '../strings';
import type { DocumentField, DocumentFields, MarkedField, ReviewMarks } from '../types';
import type { DocumentFormValues } from './formValues';
import { MARK_TONES } from '../utils/appearance';
import { FIELD_LABELS } from '../utils/labels';

export function useReviewMarks(): { marks: ReviewMarks; clearMark(field: MarkedField): void } {
  const { field } = useController<DocumentFormValues, 'reviewMarks'>({ name: 'reviewMarks' });
  return {
    marks: field.value,
    clearMark(name) {
      const { [name]: mark, ...others } = field.value;
      if (mark) field.onChange(others);
    },
  };
}

interface BoundField<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

/** The props of one field of the form. Editing or confirming the field clears its mark. */
export function useDocumentField<Name extends DocumentField>(
  name: Name,
): BoundField<DocumentFields[Name]> {
  const { field, fieldState } = useController<DocumentFields>({ name });
  const { marks, clearMark } = useReviewMarks();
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
          onPress={() => clearMark(name)}
        />
      ),
    },
    onChange(value) {
      field.onChange(value);
      clearMark(name);
    },
  };
}
