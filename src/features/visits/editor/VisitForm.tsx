import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DocumentReadOnlyNotice } from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  CountryField,
  DateField,
  Notice,
  Screen,
  Section,
  TextButton,
  TextField,
} from '@/shared/components';
import { useFormField, useLeaveGuard, useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { space } from '@/shared/theme';

import { DateRangeField } from '../fields/DateRangeField';
import { PeopleField } from '../fields/PeopleField';
import { RecentCountries } from '../fields/RecentCountries';
import { visitSchema } from '../schema';
import { saveVisits } from '../services/visitStorage';
import { markFreshStamps } from '../stamps/FreshInk';
import { VisitSeal } from '../stamps/VisitSeal';
import { strings } from '../strings';
import type { Traveller, Visit, VisitFields } from '../types';
import { DocumentField } from './DocumentField';
import { DraftEffect } from './DraftEffect';
import { type PartyStart, useParty } from './useParty';
import { VisitActions } from './VisitActions';
import { refusalOf, showInPlace } from '../utils/refusal';
import { findOverlap } from '../utils/visitDates';

interface VisitFormProps {
  /** Everyone who could have gone. For a stored visit, only the one who did. */
  travellers: Traveller[];
  start: PartyStart & { country?: string; month?: IsoDate };
  stored?: Visit;
  onSaved?(holderIds: string[], visit: VisitFields): void;
}

export function VisitForm({ travellers, start, stored, onSaved }: VisitFormProps): ReactNode {
  const today = useToday();
  const blank = {
    country: start.country ?? '',
    entryDate: today,
    exitDate: null,
    allowedUntil: null,
    note: '',
  };
  const { control, handleSubmit, clearErrors, formState } = useForm<VisitFields>({
    resolver: zodResolver(visitSchema(today)),
    defaultValues: stored ?? blank,
  });
  const country = useFormField(control, 'country');
  const entry = useFormField(control, 'entryDate');
  const exit = useFormField(control, 'exitDate');
  const allowedUntil = useFormField(control, 'allowedUntil');
  const note = useFormField(control, 'note');
  const markSaved = useLeaveGuard(formState.isDirty);

  const journey = { country: country.value, entryDate: entry.value, exitDate: exit.value };
  const party = useParty(travellers, start, journey);
  const isGroup = party.members.length > 1;
  const drafts = party.members.map(({ documentId }) => ({
    ...journey,
    id: stored?.id,
    documentId,
    allowedUntil: allowedUntil.value,
    note: note.value,
  }));

  const endedVisits = party.members
    .flatMap(({ traveller }) => findOverlap(traveller.visits, journey, today) ?? [])
    .filter(({ entryDate, exitDate }) => exitDate === null && entryDate <= entry.value)
    .map((visit) => ({ ...visit, exitDate: entry.value }));

  const save = useWrite(saveVisits, {
    onSuccess(visits) {
      markFreshStamps(visits.map(({ id }) => id));
      onSaved?.(party.holderIds, visits[0]);
      leave();
    },
    onError: showInPlace,
  });
  const isRefusedDraft =
    JSON.stringify(save.variables?.slice(0, drafts.length)) === JSON.stringify(drafts);
  const refusal = isRefusedDraft ? refusalOf(save.error) : undefined;

  function leave(): void {
    markSaved();
    goBack();
  }

  function changeEntry(date: IsoDate): void {
    entry.onChange(date);
    clearErrors(['exitDate', 'allowedUntil']);
  }

  const footer = (
    <>
      {refusal !== undefined && (
        <Notice tone="expired" title={strings.notSaved} message={refusal}>
          {endedVisits.length > 0 && (
            <TextButton
              label={strings.endOpenVisit(entry.value)}
              onPress={() => save.mutate([...drafts, ...endedVisits])}
            />
          )}
        </Notice>
      )}
      <Button
        label={strings.save}
        isBusy={save.isPending}
        disabled={drafts.length === 0}
        onPress={handleSubmit(() => save.mutate(drafts))}
      />
    </>
  );

  return (
    <Screen title={stored ? strings.editVisit : strings.newVisit} footer={footer}>
      {stored && <DocumentReadOnlyNotice documentId={stored.documentId} />}
      <View style={styles.trip}>
        <View style={styles.where}>
          <View style={styles.country}>
            <CountryField {...country} label={strings.country} />
          </View>
          <VisitSeal visit={journey} size={88} />
        </View>
        {!stored && <RecentCountries {...country} travellers={party.travellers} />}
        <PeopleField
          label={entry.value > today ? strings.whoIsGoing : strings.whoWent}
          error={drafts.length === 0 ? strings.pickSomeone : undefined}
          travellers={party.travellers}
          value={party.holderIds}
          onChange={party.setHolderIds}
        />
        <DateRangeField
          first={{ ...entry, label: strings.entryDate, onChange: changeEntry }}
          last={{
            ...exit,
            label: strings.exitDate,
            placeholder: entry.value <= today ? strings.stillThere : undefined,
          }}
          startAt={start.month}
          startsWithLast={stored?.exitDate === null}
        />
      </View>
      <Section spaced>
        {party.members.map(({ traveller }, index) => (
          <DraftEffect
            key={traveller.holder.id}
            traveller={traveller}
            draft={drafts[index]}
            isNamed={isGroup}
          />
        ))}
        <DateField
          {...allowedUntil}
          label={strings.allowedUntil}
          hint={strings.allowedUntilHint}
          startAt={entry.value}
          onClear={() => allowedUntil.onChange(null)}
        />
        {party.members.map(({ traveller, documentId }) => (
          <DocumentField
            key={traveller.holder.id}
            traveller={traveller}
            isNamed={isGroup}
            value={documentId}
            onChange={(id) => party.chooseDocument(traveller.holder.id, id)}
          />
        ))}
        <TextField {...note} label={strings.note} hint={strings.noteHint} />
      </Section>
      {stored && <VisitActions visit={stored} holder={travellers[0].holder} onDeleted={leave} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trip: { gap: space.sm, marginBottom: -space.md },
  where: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  country: { flex: 1 },
});
