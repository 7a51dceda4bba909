import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerifiedBadge } from '@/features/chip';
import {
  documentTitle,
  holderName,
  type TravelDocument,
  TYPE_ICONS,
  TYPE_LABELS,
  useDocumentLife,
} from '@/features/documents';
import { FieldsToCopy } from '@/features/forms';
import { daysBetween, formatDate, formatSpan, type IsoDate } from '@/lib/dates';
import { countOf, keepNumbersWithWords } from '@/lib/text';
import { Badge, Seal, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { useNeedsFullWidth } from '../hooks/useNeedsFullWidth';
import { strings } from '../strings';
import { statusAppearance } from '../utils/statusAppearance';

function describeTime(
  expiryDate: IsoDate | null,
  today: IsoDate,
): { figure: string; note: string } {
  if (expiryDate === null) return { figure: strings.noExpiry, note: strings.noExpiryNote };

  const date = formatDate(expiryDate);
  if (expiryDate < today) {
    return {
      figure: `${formatSpan(expiryDate, today)} ${strings.ago}`,
      note: strings.expiredOn(date),
    };
  }
  if (expiryDate === today) return { figure: strings.expiresToday, note: strings.expiresOn(date) };

  const span = formatSpan(today, expiryDate);
  const days = countOf(daysBetween(today, expiryDate), 'day');
  if (span === days) return { figure: `${days} ${strings.left}`, note: strings.expiresOn(date) };
  return { figure: span, note: `${days} ${strings.left} · ${strings.expiresOn(date)}` };
}

export function DetailHero({ document }: { document: TravelDocument }): ReactNode {
  const today = useToday();
  const life = useDocumentLife(document);
  const { label, tone, figureTone } = statusAppearance(life, today);
  const { figure, note } = describeTime(life.expiryDate, today);
  const name = holderName(document);
  const hasRoomForSeal = !useNeedsFullWidth(name);

  return (
    <View style={styles.hero}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="label" tone="textSecondary">
            {documentTitle(document)}
          </Text>
          <View style={styles.badges}>
            <Badge label={label} tone={tone} />
            <VerifiedBadge document={document} />
          </View>
        </View>
        {hasRoomForSeal && (
          <Seal
            tone={tone}
            size={100}
            top={TYPE_LABELS[document.type]}
            bottom={label}
            icon={TYPE_ICONS[document.type]}
            tilt={7}
          />
        )}
      </View>
      {life.isInUse && (
        <View>
          <Text variant="figure" tone={figureTone}>
            {keepNumbersWithWords(figure)}
          </Text>
          <Text variant="label" tone="textSecondary">
            {note}
          </Text>
        </View>
      )}
      <FieldsToCopy document={document} lines={[['number']]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
