import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  documentStatus,
  documentTitle,
  STATUS_LABELS,
  STATUS_TONES,
  type TravelDocument,
} from '@/features/documents';
import { firstName, holderName } from '@/features/holders';
import { countryName } from '@/lib/countries';
import { Badge, Text, TextButton } from '@/shared/components';
import { useCopy, useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { useDateFormat } from '../hooks/useDateFormat';
import { strings } from '../strings';
import { FieldsToCopy } from './FieldsToCopy';
import { copiedPassports, FORM_LINES } from '../utils/copiedText';

export function PassportDetails({ passport }: { passport: TravelDocument }): ReactNode {
  const status = documentStatus(passport.expiryDate, useToday());
  const dateFormat = useDateFormat();
  const copy = useCopy();
  const name = firstName(passport);

  return (
    <View>
      <Text role="heading" variant="heading">
        {holderName(passport)}
      </Text>
      <View style={styles.subheading}>
        <View style={styles.kind}>
          <Text variant="label" tone="textSecondary">
            {documentTitle(passport)}
          </Text>
          {status !== 'valid' && (
            <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
          )}
        </View>
        <TextButton
          label={strings.copyAll}
          spokenLabel={strings.copyAllOf(name, countryName(passport.issuingCountry))}
          onPress={() => copy(strings.detailsOf(name), copiedPassports([passport], dateFormat))}
        />
      </View>
      <FieldsToCopy document={passport} lines={FORM_LINES} />
    </View>
  );
}

const styles = StyleSheet.create({
  subheading: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: -space.sm },
  kind: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingVertical: space.sm,
  },
});
