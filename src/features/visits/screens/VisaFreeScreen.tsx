import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  documentStatus,
  holderName,
  maskedNumber,
  startReview,
  type TravelDocument,
  useDocuments,
} from '@/features/documents';
import { useCurrentProfile } from '@/features/profiles';
import { countryName } from '@/lib/countries';
import { useWrite } from '@/lib/queries';
import {
  Button,
  CountryField,
  EmptyState,
  OptionRow,
  Screen,
  Seal,
  Section,
} from '@/shared/components';
import { useFormField, useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { openVisits } from '../hooks/useVisaChoice';
import { visaFreeSchema } from '../schema';
import { addVisaFreeStay } from '../services/visaFreeStorage';
import { strings } from '../strings';

function VisaFreeForm({ passports }: { passports: TravelDocument[] }): ReactNode {
  const today = useToday();
  const usable = passports.find(
    ({ expiryDate, replacedById }) =>
      !replacedById && documentStatus(expiryDate, today) !== 'expired',
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(visaFreeSchema),
    defaultValues: { passportId: (usable ?? passports[0]).id, destination: '' },
  });
  const destination = useFormField(control, 'destination');
  const passportId = useFormField(control, 'passportId');
  const save = useWrite(addVisaFreeStay, { onSuccess: openVisits });

  return (
    <Screen
      title={strings.visaFreeTitle}
      footer={
        <Button
          label={strings.save}
          isBusy={save.isPending}
          onPress={handleSubmit((stay) => save.mutate(stay))}
        />
      }
    >
      <CountryField {...destination} label={strings.destination} hint={strings.destinationHint} />
      <Section label={strings.passport} note={strings.visaFreeNote}>
        {passports.map((passport) => (
          <OptionRow
            key={passport.id}
            icon={icons.passport}
            title={countryName(passport.issuingCountry)}
            subtitle={`${holderName(passport)} · ${maskedNumber(passport.number)}`}
            isSelected={passport.id === passportId.value}
            onPress={() => passportId.onChange(passport.id)}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function VisaFreeScreen(): ReactNode {
  const profile = useCurrentProfile();
  const passports = useDocuments().filter(
    ({ type, profileId }) => type === 'passport' && profileId === profile.id,
  );
  if (passports.length > 0) return <VisaFreeForm passports={passports} />;

  return (
    <Screen title={strings.visaFreeTitle}>
      <EmptyState
        art={<Seal {...strings.art.passport} tone="textQuiet" size={132} icon={icons.passport} />}
        title={strings.noPassportTitle}
        message={strings.noPassportMessage}
      >
        <Button
          label={strings.addPassport}
          onPress={() => startReview({ values: { type: 'passport' } })}
        />
      </EmptyState>
    </Screen>
  );
}
