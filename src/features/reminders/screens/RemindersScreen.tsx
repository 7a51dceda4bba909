import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStored } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Loaded, Screen, Text } from '@/shared/components';

import { CalendarRow } from '../components/CalendarRow';
import { ComingReminders } from '../components/ComingReminders';
import { Health } from '../components/Health';
import { PauseRow } from '../components/PauseNotice';
import { TimingSection } from '../components/TimingSection';
import { comingQuery, timingQuery } from '../hooks/queries';
import { strings } from '../strings';

export function RemindersScreen(): ReactNode {
  const { pendingLimit } = useServices().notifications;
  const coming = useStored(comingQuery);
  const settings = useStored(timingQuery);

  return (
    <Screen title={strings.title}>
      <Loaded query={coming}>
        {(reminders) => (
          <>
            <Health next={reminders.at(0)} />
            <View>
              <Loaded query={settings}>
                {({ timing }) => <TimingSection timing={timing} documentId={null} />}
              </Loaded>
              <CalendarRow documentId={null} />
              <PauseRow />
            </View>
            <ComingReminders reminders={reminders} />
            {reminders.length > pendingLimit && (
              <Text variant="caption" tone="textQuiet">
                {strings.overLimit}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
