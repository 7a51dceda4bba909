import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { firstName, useHolders } from '@/features/holders';
import { useProfiles } from '@/features/profiles';
import { Button, EmptyState, Paged, Screen, Seal, Text } from '@/shared/components';
import { useCopy, useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { DateFormatRow } from '../components/DateFormatRow';
import { PassportDetails } from '../components/PassportDetails';
import { useDateFormat } from '../hooks/useDateFormat';
import { strings } from '../strings';
import { copiedPassports } from '../utils/copiedText';
import { currentPassports } from '../utils/currentPassports';

const PEOPLE_AT_A_TIME = 6;

/** Everyone's current passport, to copy from. */
export function FormsScreen(): ReactNode {
  const holders = useHolders();
  const people = useProfiles().flatMap(({ id }) =>
    holders.filter(({ profileId }) => profileId === id),
  );
  const byHolder = currentPassports(useDocuments(), useToday());
  const passports = people.flatMap(({ id }) => byHolder.get(id) ?? []);
  const leftOut = people.filter(({ id }) => !byHolder.has(id));
  const dateFormat = useDateFormat();
  const copy = useCopy();

  if (passports.length === 0) {
    return (
      <Screen title={strings.title}>
        <EmptyState
          art={<Seal tone="outline" size={96} icon={icons.passport} />}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      </Screen>
    );
  }

  const copyEveryone = (
    <Button
      label={strings.copyEveryone}
      icon={icons.copy}
      onPress={() => copy(strings.everyonesDetails, copiedPassports(passports, dateFormat))}
    />
  );

  return (
    <Screen title={strings.title} footer={byHolder.size > 1 && copyEveryone}>
      <DateFormatRow />
      <Paged items={passports} pageSize={PEOPLE_AT_A_TIME}>
        {(shown) =>
          shown.map((passport) => <PassportDetails key={passport.id} passport={passport} />)
        }
      </Paged>
      {leftOut.length > 0 && leftOut.length <= PEOPLE_AT_A_TIME && (
        <Text variant="label" tone="textQuiet">
          {strings.noPassport(leftOut.map((holder) => firstName(holder)))}
        </Text>
      )}
    </Screen>
  );
}
