import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { DateField, Notice, Row, Section, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { setEesDate } from '../services/eesStorage';
import { DatedSeal } from '../stamps/DatedSeal';
import { EES_STAMP_ID, FreshInk, markFreshStamps } from '../stamps/FreshInk';
import { FINGERPRINT } from '../stamps/scenes';
import { eesStrings, strings } from '../strings';
import type { Traveller } from '../types';
import { AboutEesSheet, CrossingsSheet } from './EesSheets';
import { eesSummary } from '../utils/ees';
import { refusalOf, showInPlace } from '../utils/refusal';

export function EesSection({ traveller }: { traveller: Traveller }): ReactNode {
  const today = useToday();
  const { holder } = traveller;
  const [sheet, setSheet] = useState<'crossings' | 'about' | null>(null);
  const { crossings, suggestedDate, earlierRecordedDate, keptUntil, note } = eesSummary(
    traveller,
    today,
  );
  const save = useWrite((services, date: IsoDate | null) => setEesDate(services, holder.id, date), {
    onSuccess: () => markFreshStamps([EES_STAMP_ID]),
    onError: showInPlace,
  });
  const refusal = refusalOf(save.error);
  const hasSchengenVisa = traveller.documents.some(({ isSchengen }) => isSchengen);
  const canHaveDate = note !== 'citizen' || hasSchengenVisa || holder.eesFirstDate !== null;

  return (
    <Section label={eesStrings.section} spaced>
      {canHaveDate && (
        <View style={styles.date}>
          <View style={styles.field}>
            <DateField
              label={eesStrings.date}
              hint={eesStrings.dateHint}
              error={refusal && `${strings.notSaved}. ${refusal}`}
              caution={
                earlierRecordedDate
                  ? { text: eesStrings.earlierCrossing(earlierRecordedDate), tone: 'expiring' }
                  : undefined
              }
              value={holder.eesFirstDate}
              startAt={suggestedDate ?? today}
              onChange={save.mutate}
              onClear={() => save.mutate(null)}
            />
          </View>
          {holder.eesFirstDate !== null && (
            <FreshInk id={EES_STAMP_ID}>
              <DatedSeal
                {...eesStrings.seal}
                date={holder.eesFirstDate}
                drawing={FINGERPRINT}
                tone="verified"
                size={96}
                isTinted
              />
            </FreshInk>
          )}
        </View>
      )}
      {suggestedDate !== null && (
        <Notice message={eesStrings.suggestion(suggestedDate)}>
          <TextButton
            label={eesStrings.useSuggestion(suggestedDate)}
            onPress={() => save.mutate(suggestedDate)}
          />
        </Notice>
      )}
      {note !== null && <Notice message={eesStrings.notes[note]} />}
      <View>
        {keptUntil !== null && (
          <Row
            title={eesStrings.keptUntil}
            subtitle={eesStrings.keptUntilReasons[keptUntil.reason]}
            value={formatDate(keptUntil.date)}
          />
        )}
        {crossings.length > 0 && (
          <Row
            title={eesStrings.crossings}
            subtitle={eesStrings.crossingsSubtitle}
            value={String(crossings.length)}
            onPress={() => setSheet('crossings')}
          />
        )}
        <Row title={eesStrings.whatIs} onPress={() => setSheet('about')} />
      </View>
      {sheet === 'crossings' && (
        <CrossingsSheet holder={holder} crossings={crossings} onClose={() => setSheet(null)} />
      )}
      {sheet === 'about' && <AboutEesSheet onClose={() => setSheet(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.md,
  },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
