import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/lib/errors';
import { useWrite } from '@/lib/queries';
import { Button, TextField } from '@/shared/components';
import { useFormField } from '@/shared/hooks';

import { MAX_OFFSET_DAYS, typedOffsetSchema } from '../schema';
import { changeOffsets } from '../services/timingStorage';
import { strings } from '../strings';

interface TypedOffsetFormProps {
  /** Null for the global timing. */
  documentId: string | null;
  onAdded(): void;
}

export function TypedOffsetForm({ documentId, onAdded }: TypedOffsetFormProps): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(typedOffsetSchema),
    defaultValues: { days: '' },
  });
  const daysField = useFormField(control, 'days');
  const add = useWrite(
    (services, days: number) =>
      changeOffsets(services, documentId, (offsets) => [...offsets, days]),
    { onSuccess: onAdded, onError: (error) => setError('days', { message: describeError(error) }) },
  );
  const submit = handleSubmit(({ days }) => add.mutate(days));

  return (
    <>
      <TextField
        {...daysField}
        label={strings.typedDays}
        hint={strings.typedDaysHint(MAX_OFFSET_DAYS)}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label={strings.addReminder} isBusy={add.isPending} onPress={submit} />
    </>
  );
}
