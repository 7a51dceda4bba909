import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  ChecksField,
  CountryField,
  DateField,
  Screen,
  Section,
  Text,
} from '@/shared/components';
import { useFormField, useToday } from '@/shared/hooks';

import { tripSchema } from '../schema';
import { strings } from '../strings';
import type { Traveller, TripInput } from '../types';

interface TripFormProps {
  travellers: Traveller[];
  initial: TripInput;
  onCheck(trip: TripInput): void;
}

export function TripForm({ travellers, initial, onCheck }: TripFormProps): ReactNode {
  const today = useToday();
  const { control, handleSubmit } = useForm<TripInput>({
    resolver: zodResolver(tripSchema(today)),
    defaultValues: initial,
  });
  const going = useFormField(control, 'travellerIds');
  const destination = useFormField(control, 'destination');
  const entry = useFormField(control, 'entryDate');
  const exit = useFormField(control, 'exitDate');
  const isAlone = travellers.length === 1;
  const names = Object.fromEntries(travellers.map(({ id, name }) => [id, name]));

  return (
    <Screen
      title={strings.title}
      footer={<Button label={strings.check} onPress={handleSubmit(onCheck)} />}
    >
      <Text role="heading" variant="title">
        {isAlone ? strings.questionForOne : strings.question}
      </Text>
      <Section spaced>
        {!isAlone && <ChecksField {...going} label={strings.travellers} options={names} />}
        <CountryField {...destination} label={strings.destination} />
        <DateField {...entry} label={strings.arrival} minDate={today} />
        <DateField {...exit} label={strings.departure} minDate={today} startAt={entry.value} />
      </Section>
      <Text variant="caption" tone="textQuiet">
        {strings.scope}
      </Text>
    </Screen>
  );
}
