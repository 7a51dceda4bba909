import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Holder } from '@/features/holders';
import { countryName } from '@/lib/countries';
import { formatDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { Button, Row, Section, Sheet, showError, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { DIRECTION_ICONS } from '../icons';
import { eesStrings } from '../strings';
import { RecordMark } from './RecordMark';
import { type Crossing, crossingsText } from '../utils/ees';

interface CrossingsSheetProps {
  holder: Holder;
  crossings: Crossing[];
  onClose(): void;
}

export function CrossingsSheet({ holder, crossings, onClose }: CrossingsSheetProps): ReactNode {
  const { system } = useServices();
  const rows = crossings.map(({ date, direction, country, record }, index) => (
    <Row
      key={index}
      icon={DIRECTION_ICONS[direction]}
      title={`${formatDate(date)} · ${countryName(country)}`}
      subtitle={`${eesStrings.directions[direction]} · ${eesStrings.records[record]}`}
      trailing={<RecordMark record={record} />}
    />
  ));

  return (
    <Sheet title={eesStrings.crossings} onClose={onClose}>
      <Button
        variant="outline"
        label={eesStrings.share}
        icon={icons.share}
        onPress={() => system.shareText(crossingsText(holder, crossings)).catch(showError)}
      />
      <Section>{rows.reverse()}</Section>
    </Sheet>
  );
}

export function AboutEesSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title={eesStrings.whatIs} onClose={onClose}>
      {eesStrings.about.map(({ title, text }) => (
        <View key={title}>
          <Text strong>{title}</Text>
          <Text variant="label" tone="textSecondary">
            {text}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
