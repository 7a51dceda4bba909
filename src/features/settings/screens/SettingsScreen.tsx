import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackupRow, RestoreRow } from '@/features/backup';
import { IssuerCertificatesRow } from '@/features/chip';
import { CsvSettingsRows } from '@/features/csv';
import { AppLockRow } from '@/features/lock';
import { ProfileSettingsRows } from '@/features/profiles';
import { ProtectionRow } from '@/features/protection';
import { RemindersSettingsRow } from '@/features/reminders';
import { SmartFillSettingsRow } from '@/features/smart-fill';
import { SubscriptionRow } from '@/features/subscription';
import { VoiceAndWatchSettingsRow } from '@/features/voice-and-watch';
import { Row, Section, TabScreen } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import { WebPageRow } from '../components/WebPageRow';
import { strings } from '../strings';

export function SettingsScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <TabScreen title={strings.title}>
      <ScrollView contentContainerStyle={styles.sections}>
        <Section label={strings.sections.wallet}>
          <ProfileSettingsRows />
          <RemindersSettingsRow />
          <ProtectionRow />
        </Section>
        <Section label={strings.sections.privacy}>
          <AppLockRow />
          <SmartFillSettingsRow />
          <VoiceAndWatchSettingsRow />
          <Row
            icon={icons.info}
            title={strings.privacyRow}
            onPress={() => router.navigate('/privacy')}
          />
        </Section>
        <Section label={strings.sections.data}>
          <BackupRow />
          <RestoreRow />
          <CsvSettingsRows />
        </Section>
        <Section label={strings.sections.advanced}>
          <IssuerCertificatesRow />
        </Section>
        <Section label={strings.sections.app} note={version && strings.version(version)}>
          <SubscriptionRow />
          <WebPageRow icon={icons.info} title={strings.support} path="/support" />
          <WebPageRow icon={icons.page} title={strings.privacyPolicy} path="/privacy" />
        </Section>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: space.lg,
    paddingHorizontal: size.gutter,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
});
