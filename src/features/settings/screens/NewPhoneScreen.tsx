import type { ReactNode } from 'react';

import { BackupRow } from '@/features/backup';
import { AppLockRow } from '@/features/lock';
import { CalendarRow, RemindersSettingsRow } from '@/features/reminders';
import { VoiceAndWatchSettingsRow } from '@/features/voice-and-watch';
import { Button, Screen, SealIntro, Section } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { strings } from '../strings';

const words = strings.newPhone;

/** Follows the recovery key, and offers what the system's transfer leaves behind. */
export function NewPhoneScreen(): ReactNode {
  return (
    <Screen title="" onBack={null} footer={<Button label={words.done} onPress={goBack} />}>
      <SealIntro
        tone="valid"
        icon={icons.check}
        word={words.seal}
        title={words.title}
        message={words.message}
      />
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
