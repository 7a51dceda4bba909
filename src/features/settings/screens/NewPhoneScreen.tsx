import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackupRow } from '@/features/backup';
import { AppLockRow } from '@/features/lock';
import { CalendarRow, RemindersSettingsRow } from '@/features/reminders';
import { VoiceAndWatchSettingsRow } from '@/features/voice-and-watch';
import { Button, EmptyState, Screen, Seal, Section } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { strings } from '../strings';

const words = strings.newPhone;

/** Follows the recovery key, and offers what the system's transfer leaves behind. */
export function NewPhoneScreen(): ReactNode {
  return (
    <Screen title="" onBack={null} footer={<Button label={words.done} onPress={goBack} />}>
      <View>
        <EmptyState
          art={
            <Seal tone="valid" size={104} top="Stampfold" bottom={words.seal} icon={icons.check} />
          }
          title={words.title}
          message={words.message}
        />
      </View>
      <Section label={words.setUpAgain}>
        <AppLockRow />
        <RemindersSettingsRow />
        <CalendarRow />
        <BackupRow />
        <VoiceAndWatchSettingsRow />
      </Section>
    </Screen>
  );
}
