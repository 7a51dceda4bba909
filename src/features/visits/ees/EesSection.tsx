import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { useHolder } from '@/features/holders';
import { formatDate, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { DateField, Notice, Row, Section, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { setEesDate } from '../services/eesStorage';
import { EES_STAMP_ID, markFreshStamp } from '../stamps/FreshInk';
import { eesStrings, strings } from '../strings';
import type { TravelLog } from '../types';
import { AboutEesSheet, CrossingsSheet } from './EesSheets';
import { eesSummary } from '../utils/ees';
import { refusalOf, showInPlace } from '../utils/refusal';

export function EesSection(props: { visa: TravelDocument; log: TravelLog }): ReactNode {
  const { log } = props;
  const eesFirstDate = useHolder(props.visa.holderId)?.eesFirstDate ?? null;
  const visa = { ...props.visa, eesFirstDate };
  const today = useToday();
  const [sheet, setSheet] = useState<'crossings' | 'about' | null>(null);
  const { crossings, suggestedDate, earlierRecordedDate, keptUntil, note } = eesSummary(
    visa,
    log,
    today,
  );
  const save = useWrite((services, date: IsoDate | null) => setEesDate(services, visa.id, date), {
    onSuccess: () => markFreshStamp(EES_STAMP_ID),
    onError: showInPlace,
  });
  const refusal = refusalOf(save.error);

  return (
    <Section label={eesStrings.section} spaced>
      <DateField
        label={eesStrings.date}
        hint={eesStrings.dateHint}
        error={refusal && `${strings.notSaved}. ${refusal}`}
        caution={
          earlierRecordedDate
            ? { text: eesStrings.earlierCrossing(earlierRecordedDate), tone: 'expiring' }
            : undefined
        }
        value={visa.eesFirstDate}
        startAt={suggestedDate ?? today}
        onChange={save.mutate}
        onClear={() => save.mutate(null)}
      />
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
            subtitle={eesStrings.keptUntilReason}
            value={formatDate(keptUntil)}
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
        <CrossingsSheet visa={visa} crossings={crossings} onClose={() => setSheet(null)} />
      )}
      {sheet === 'about' && <AboutEesSheet onClose={() => setSheet(null)} />}
    </Section>
  );
}
