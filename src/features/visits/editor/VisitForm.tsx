import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { DocumentReadOnlyNotice, type TravelDocument } from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  DateField,
  DeleteRow,
  Notice,
  Screen,
  Section,
  showToast,
  TextField,
} from '@/shared/components';
import { useFormField, useLeaveGuard, useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';

import { type VisitFields, visitSchema } from '../schema';
import { addVisit, deleteVisit, editVisit } from '../services/visitStorage';
import { markFreshStamp } from '../stamps/FreshInk';
import { strings } from '../strings';
import type { TravelLog, Visit } from '../types';
import { DraftEffect } from './DraftEffect';
import { DraftStamp } from './DraftStamp';
import { formatVisitDates } from '../utils/labels';
import { refusalOf, showInPlace } from '../utils/refusal';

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
  const { control, handleSubmit, clearErrors, formState } = useForm<VisitFields>({
    resolver: zodResolver(visitSchema(today)),
    defaultValues: visit ?? { entryDate: today, exitDate: null, note: '' },
  });
  const entry = useFormField(control, 'entryDate');
  const exit = useFormField(control, 'exitDate');
  const note = useFormField(control, 'note');
  const draft = { entryDate: entry.value, exitDate: exit.value, note: note.value.trim() };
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
    save.variables?.entryDate === entry.value && save.variables.exitDate === exit.value;
  const refusal = isRefusedDraft ? refusalOf(save.error) : undefined;

  function leave(): void {
    markSaved();
    goBack();
  }

  function leaveDeleted(): void {
    showToast(strings.deleted);
    leave();
  }

  function changeEntry(date: IsoDate): void {
    entry.onChange(date);
    clearErrors('exitDate');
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
        <DateField {...entry} label={strings.entryDate} onChange={changeEntry} />
        <DateField
          {...exit}
          label={strings.exitDate}
          placeholder={entry.value <= today ? strings.stillThere : undefined}
          startAt={entry.value}
          onClear={() => exit.onChange(null)}
        />
        <DraftEffect draft={draft} visa={visa} log={{ ...log, visits: otherVisits }} />
        <TextField {...note} label={strings.note} hint={strings.noteHint} />
      </Section>
      {visit && (
        <DeleteRow
          label={strings.deleteVisit}
          question={strings.deleteTitle}
          consequences={strings.deleteMessage(formatVisitDates(visit))}
          remove={(services) => deleteVisit(services, visit.id)}
          onRemoved={leaveDeleted}
        />
      )}
    </Screen>
  );
}
