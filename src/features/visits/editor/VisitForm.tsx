import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DocumentReadOnlyNotice } from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import { CountryField, DateField, Screen, Section, TextField } from '@/shared/components';
import { useFormField, useLeaveGuard, useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';
import { space } from '@/shared/theme';

import { DateRangeField } from '../fields/DateRangeField';
import { PeopleField } from '../fields/PeopleField';
import { RecentCountries } from '../fields/RecentCountries';
import { visitSchema } from '../schema';
import { markFreshStamps } from '../stamps/FreshInk';
import { VisitSeal } from '../stamps/VisitSeal';
import { strings } from '../strings';
import type { Traveller, Visit, VisitFields } from '../types';
import { DocumentField } from './DocumentField';
import { DraftEffect } from './DraftEffect';
import { SaveVisitsButton } from './SaveVisitsButton';
import { type PartyStart, useParty } from './useParty';
import { VisitActions } from './VisitActions';
import { everyoneOn } from '../utils/sharedTrips';

interface VisitFormProps {
  /** Everyone who could have gone. For a stored visit, only those who did. */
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
  const isNamed = (stored ? party.travellers : party.members).length > 1;
  const ticked = stored
    ? everyoneOn(stored, travellers).filter(({ holder }) => party.holderIds.includes(holder.id))
    : [];
  const going = party.members.map(({ traveller, documentId }) => {
    const own = ticked.find(({ holder }) => holder.id === traveller.holder.id)?.visit;
    const draft = {
      ...journey,
      id: own?.id,
      documentId,
      allowedUntil: allowedUntil.value,
      note: note.value,
    };
    // The form shows one person's values, so it must not overwrite another's that differ.
    if (own && own.allowedUntil !== stored?.allowedUntil) draft.allowedUntil = own.allowedUntil;
    if (own && own.note !== stored?.note) draft.note = own.note;
    return { traveller, draft };
  });
  const whoGoes = entry.value > today ? strings.whoIsGoing : strings.whoWent;

  function leave(): void {
    markSaved();
    goBack();
  }

  function changeEntry(date: IsoDate): void {
    entry.onChange(date);
    clearErrors(['exitDate', 'allowedUntil']);
  }

  function finish(visits: Visit[]): void {
    markFreshStamps(visits.map(({ id }) => id));
    onSaved?.(party.holderIds, visits[0]);
    leave();
  }

  return (
    <Screen
      title={stored ? strings.editVisit : strings.newVisit}
      footer={<SaveVisitsButton going={going} handleSubmit={handleSubmit} onSaved={finish} />}
    >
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
          label={stored ? strings.changeFor : whoGoes}
          error={going.length === 0 ? strings.pickSomeone : undefined}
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
        {going.map(({ traveller, draft }) => (
          <DraftEffect
            key={traveller.holder.id}
            traveller={traveller}
            draft={draft}
            isNamed={isNamed}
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
            isNamed={isNamed}
            value={documentId}
            onChange={(id) => party.chooseDocument(traveller.holder.id, id)}
          />
        ))}
        <TextField {...note} label={strings.note} hint={strings.noteHint} />
      </Section>
      {ticked.length > 0 && <VisitActions ticked={ticked} onDeleted={leave} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trip: { gap: space.sm, marginBottom: -space.md },
  where: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  country: { flex: 1 },
});
