import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type DocumentLife,
  documentTitle,
  holderName,
  maskedNumber,
  type TravelDocument,
  TYPE_ICONS,
} from '@/features/documents';
import { formatSpan, type IsoDate } from '@/lib/dates';
import { Badge, Icon, Tappable, Text } from '@/shared/components';
import { radius, size, space, themedStyles, useColors } from '@/shared/theme';

import { useNeedsFullWidth } from '../hooks/useNeedsFullWidth';
import { strings } from '../strings';
import { statusAppearance } from '../utils/statusAppearance';

interface DocumentCardProps {
  document: TravelDocument;
  life: DocumentLife;
  today: IsoDate;
  /** False in one person's list, where the name tells no row from the next. */
  leadsWithName: boolean;
  isSelected: boolean;
  onOpen(id: string): void;
}

/** "4 years" over "and 10 months", or "100 days" over "left". */
function timeLeftLines(expiryDate: IsoDate, today: IsoDate): [string, string] {
  if (expiryDate === today) return [strings.today, strings.lastDay];

  const hasExpired = expiryDate < today;
  const span = hasExpired ? formatSpan(expiryDate, today) : formatSpan(today, expiryDate);
  const [count, unit, ...months] = span.split(' ');
  const figure = `${count} ${unit}`;
  if (hasExpired) return [figure, strings.ago];
  return [figure, months.length > 0 ? `${strings.and} ${months.join(' ')}` : strings.left];
}

export const DocumentCard = memo(function DocumentCard({
  document,
  life,
  today,
  leadsWithName,
  isSelected,
  onOpen,
}: DocumentCardProps): ReactNode {
  const styles = useStyles();
  const [name, title] = [holderName(document), documentTitle(document)];
  const [heading, subheading] = leadsWithName ? [name, title] : [title, name];
  const isStacked = useNeedsFullWidth(heading);
  const { label, tone, figureTone } = statusAppearance(life, today);
  const ring = { borderColor: useColors()[tone] };
  const timeLeft = life.isInUse && life.expiryDate && timeLeftLines(life.expiryDate, today);

  return (
    <Tappable
      testID="document-card"
      onPress={() => onOpen(document.id)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.content}>
        <View style={[styles.outerRing, ring]}>
          <View style={[styles.innerRing, ring]}>
            <Icon icon={TYPE_ICONS[document.type]} tone={tone} size={22} />
          </View>
        </View>
        <View style={styles.words}>
          <View style={isStacked ? styles.stacked : styles.sideBySide}>
            <View style={[styles.names, !isStacked && styles.fill]}>
              <Text strong numberOfLines={3}>
                {heading}
              </Text>
              <Text variant="caption" tone="textSecondary">
                {subheading}
              </Text>
            </View>
            {timeLeft ? (
              <View style={isStacked ? styles.timeBelow : styles.timeBeside}>
                <Text strong tabular tone={figureTone} style={styles.figure}>
                  {timeLeft[0]}
                </Text>
                <Text variant="caption" tone="textQuiet" style={styles.end}>
                  {timeLeft[1]}
                </Text>
              </View>
            ) : null}
          </View>
          <View style={styles.badges}>
            <Text variant="caption" tone="textQuiet" mono style={styles.number}>
              {maskedNumber(document.number)}
            </Text>
            {document.needsReview && <Badge label={strings.needsReview} tone="expiring" />}
            <Badge label={label} tone={tone} />
          </View>
        </View>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: size.gutter },
  selected: { backgroundColor: colors.well },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  outerRing: {
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1.5,
    transform: [{ rotate: '-6deg' }],
  },
  innerRing: { padding: 9, borderRadius: radius.round, borderWidth: 1, borderStyle: 'dashed' },
  words: { flex: 1, gap: 6 },
  sideBySide: { flexDirection: 'row', gap: space.sm },
  stacked: { gap: space.xs },
  names: { gap: 2 },
  fill: { flex: 1 },
  timeBeside: { maxWidth: '50%', gap: 2 },
  timeBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  figure: { fontSize: 19, letterSpacing: -0.3, textAlign: 'right' },
  end: { textAlign: 'right' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  number: { flexGrow: 1 },
}));
