import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { Button, Row, Section, Sheet, showError, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { DIRECTION_ICONS } from '../icons';
import { eesStrings } from '../strings';
import { EraMark } from './EraMark';
import { type Crossing, crossingsText } from '../utils/ees';

interface CrossingsSheetProps {
  visa: TravelDocument;
  crossings: Crossing[];
  onClose(): void;
}

export function CrossingsSheet({ visa, crossings, onClose }: CrossingsSheetProps): ReactNode {
  const { system } = useServices();
  const rows = crossings.map(({ date, direction, era }, index) => (
    <Row
      key={index}
      icon={DIRECTION_ICONS[direction]}
      title={formatDate(date)}
      subtitle={`${eesStrings.directions[direction]} · ${eesStrings.eras[era]}`}
      trailing={<EraMark era={era} />}
    />
  ));

  return (
    <Sheet title={eesStrings.crossings} onClose={onClose}>
      <Button
        label={eesStrings.share}
        icon={icons.share}
        onPress={() => system.shareText(crossingsText(visa, crossings)).catch(showError)}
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
