import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Holder, holderName } from '@/features/holders';
import { countryName } from '@/lib/countries';
import { useServices } from '@/lib/ServicesContext';
import { countOf } from '@/lib/text';
import { Button, Icon, Row, Section, Sheet, showError, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { Visit } from '../types';
import { daysByCountry } from '../utils/daysByCountry';

interface YearProps {
  year: number;
  holder: Holder;
  visits: Visit[];
}

/** The days in each country, as tax and visa forms ask for them. */
function DaysSheet({ year, holder, visits, onClose }: YearProps & { onClose(): void }): ReactNode {
  const { system } = useServices();
  const countries = daysByCountry(visits, year, useToday());
  const lines = countries
    .filter(({ days }) => days > 0)
    .map(({ country, days }) => `${countryName(country)}: ${countOf(days, 'day')}`);
  const text = [`${holderName(holder)} · ${strings.daysIn(year)}`, ...lines].join('\n');

  return (
    <Sheet title={strings.daysIn(year)} onClose={onClose}>
      <Section note={strings.daysNote}>
        {countries.map(({ country, days, plannedDays }) => (
          <Row
            key={country}
            title={countryName(country)}
            subtitle={plannedDays > 0 ? strings.plannedDays(plannedDays) : undefined}
            trailing={
              <Text strong tabular tone={days > 0 ? 'text' : 'textQuiet'}>
                {countOf(days, 'day')}
              </Text>
            }
          />
        ))}
      </Section>
      {lines.length > 0 && (
        <Button
          variant="outline"
          icon={icons.share}
          label={strings.shareDays}
          onPress={() => system.shareText(text).catch(showError)}
        />
      )}
    </Sheet>
  );
}

export function YearHeading(props: YearProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" tabular>
        {props.year}
      </Text>
      <Tappable
        aria-label={`${strings.daysByCountry}, ${props.year}`}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      >
        <Text variant="label" tone="textQuiet">
          {strings.daysByCountry}
        </Text>
        <Icon icon={icons.forward} tone="outline" size={14} />
      </Tappable>
      {isOpen && <DaysSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
