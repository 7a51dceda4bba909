import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStored } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Loaded, Screen, Text } from '@/shared/components';

import { CalendarRow } from '../components/CalendarRows';
import { ComingReminders } from '../components/ComingReminders';
import { Health } from '../components/Health';
import { TimingSection } from '../components/TimingSection';
import { deadlinesQuery, timingQuery } from '../hooks/queries';
import { strings } from '../strings';
import { listReminders } from '../utils/listReminders';

export function RemindersScreen(): ReactNode {
  const { pendingLimit } = useServices().notifications;
  const coming = useStored(deadlinesQuery);
  const settings = useStored(timingQuery);

  return (
    <Screen title={strings.title}>
      <Loaded query={coming}>
        {({ deadlines, firstDay }) => {
          const reminders = listReminders(deadlines, firstDay);
          return (
            <>
              <Health deadlines={deadlines} next={reminders.at(0)} />
              <View>
                <Loaded query={settings}>
                  {({ timing }) => <TimingSection timing={timing} documentId={null} />}
                </Loaded>
                <CalendarRow />
              </View>
              <ComingReminders reminders={reminders} />
              {reminders.length > pendingLimit && (
                <Text variant="caption" tone="textQuiet">
                  {strings.overLimit}
                </Text>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
