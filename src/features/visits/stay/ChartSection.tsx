import type { ReactNode } from 'react';

import { toDayNumber } from '@/lib/dates';
import { Section, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { stayStrings } from '../strings';
import { UsageChart } from './UsageChart';
import { daysPresent, findOverages } from '../utils/daySpans';
import type { DayCount } from '../utils/stayAllowance';
import { stayChart } from '../utils/stayChart';
import { stayUsage } from '../utils/stayUsage';

export function ChartSection({ count: { limit, counted } }: { count: DayCount }): ReactNode {
  const today = useToday();
  const spans = daysPresent(counted, today);
  const { used, projected, projectedDate } = stayUsage(limit, counted, today);
  const sentences = [
    stayStrings.chartNow(used, limit),
    projected > used && stayStrings.chartPeak(projected, projectedDate),
  ];

  return (
    <Section label={stayStrings.chartTitle} note={stayStrings.disclaimer} spaced>
      <UsageChart
        chart={stayChart(limit, spans, findOverages(limit, spans), toDayNumber(today))}
        maxDays={limit.maxDays}
      />
      <Text variant="label" tone="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Section>
  );
}
