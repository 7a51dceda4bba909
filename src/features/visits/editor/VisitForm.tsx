import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { DocumentReadOnlyNotice, type TravelDocument } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import {
  Button,
  confirm,
  DateField,
  Notice,
  Row,
  Screen,
  Section,
  showToast,
  TextField,
} from '@/shared/components';
import { useLeaveGuard, useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { type VisitFields, visitSchema } from '../schema';
import { addVisit, deleteVisit, editVisit } from '../services/visitStorage';
import { markFreshStamp } from '../stamps/FreshInk';
import { strings } from '../strings';
import type { TravelLog, Visit } from '../types';
import { formatVisitDates } from '../utils/labels';
import { refusalOf, showInPlace } from '../utils/refusal';
import { DraftEffect } from './DraftEffect';
import { DraftStamp } from './DraftStamp';

interface VisitFormProps {
  visa: TravelDocument;
  /** Null for a new one. */
  visit: Visit | null;
  log: TravelLog;
}

export function VisitForm({ visa, visit, log }: VisitFormProps): ReactNode {
  const today = useToday();
  // Kept from the start, so that a visit which has just been saved is not weighed against itself.
  const [otherVisits] = useState(() => log.visits.filter(({ id }) => id !== visit?.id));
  const { control, handleSubmit, formState } = useForm<VisitFields>({
    resolver: zodResolver(visitSchema(today)),
    defaultValues: visit ?? { entryDate: today, exitDate: null, note: '' },
  });
  const [entryDate, exitDate, note] = useWatch({
    control,
    name: ['entryDate', 'exitDate', 'note'],
  });
  const draft = { entryDate, exitDate, note: note.trim() };
  const markSaved = useLeaveGuard(formState.isDirty);

  const save = useWrite(
    (services, fields: VisitFields) =>
      visit
        ? editVisit(services, visit.id, fields)
        : addVisit(services, { ...fields, documentId: visa.id }),
    {
      onSuccess({ id }) {
        markFreshStamp(id);
        leave();
      },
      onError: showInPlace,
    },
  );
  const isRefusedDraft =
    save.variables?.entryDate === entryDate && save.variables.exitDate === exitDate;
  const refusal = isRefusedDraft ? refusalOf(save.error) : undefined;

  const remove = useWrite(deleteVisit, {
    onSuccess() {
      showToast(strings.deleted);
      leave();
    },
  });

  function leave(): void {
    markSaved();
    goBack();
  }

  async function askAndDelete(stored: Visit): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.deleteTitle,
      message: strings.deleteMessage(formatVisitDates(stored)),
      confirmLabel: strings.delete,
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(stored.id);
  }

  return (
    <Screen
      title={visit ? strings.editVisit : strings.newVisit}
      footer={
        <>
          {refusal !== undefined && (
            <Notice tone="expired" title={strings.notSaved} message={refusal} />
          )}
          <Button
            label={strings.save}
            isBusy={save.isPending}
            onPress={handleSubmit((fields) => save.mutate(fields))}
          />
        </>
      }
    >
      <DraftStamp draft={draft} visa={visa} />
      <DocumentReadOnlyNotice documentId={visa.id} />
      <Section spaced>
        <Controller
          control={control}
          name="entryDate"
          rules={{ deps: 'exitDate' }}
          render={({ field, fieldState }) => (
            <DateField
              label={strings.entryDate}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="exitDate"
          render={({ field, fieldState }) => (
            <DateField
              label={strings.exitDate}
              placeholder={entryDate <= today ? strings.stillThere : undefined}
              value={field.value}
              startAt={entryDate}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              error={fieldState.error?.message}
            />
          )}
        />
        <DraftEffect draft={draft} visa={visa} log={{ ...log, visits: otherVisits }} />
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              label={strings.note}
              hint={strings.noteHint}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
      {visit && (
        <Row
          icon={icons.trash}
          title={strings.deleteVisit}
          tone="expired"
          trailing={null}
          onPress={() => askAndDelete(visit)}
        />
      )}
    </Screen>
  );
}
