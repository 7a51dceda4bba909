import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateRangeField, PeopleField, RecentCountries } from '@/features/visits';
import type { Traveller } from '@/features/visits/headless';
import { Button, CountryField, Screen, Text } from '@/shared/components';
import { useFormField, useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { type TripFormValues, tripSchema } from '../schema';
import { strings } from '../strings';
import type { TripInput } from '../types';

interface TripFormProps {
  travellers: Traveller[];
  initial: TripFormValues;
  onCheck(trip: TripInput): void;
}

export function TripForm({ travellers, initial, onCheck }: TripFormProps): ReactNode {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tripSchema(today)),
    defaultValues: initial,
  });
  const going = useFormField(control, 'holderIds');
  const country = useFormField(control, 'country');
  const entry = useFormField(control, 'entryDate');
  const exit = useFormField(control, 'exitDate');

  return (
    <Screen
      title={strings.title}
      footer={<Button label={strings.check} onPress={handleSubmit(onCheck)} />}
    >
      <View style={styles.fields}>
        <CountryField {...country} label={strings.destination} />
        <RecentCountries {...country} travellers={travellers} />
        <PeopleField {...going} label={strings.travellers} travellers={travellers} />
        <DateRangeField
          first={{ ...entry, label: strings.arrival }}
          last={{ ...exit, label: strings.departure }}
          minDate={today}
        />
      </View>
      <Text variant="caption" tone="textQuiet">
        {strings.scope}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
});
