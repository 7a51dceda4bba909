import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWrite } from '@/lib/queries';
import { Button, Notice, ProgressBar, Screen, SwitchRow, Text } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { AutomaticBackupsSection } from '../components/AutomaticBackupsSection';
import { RecoveryKeyCard } from '../components/RecoveryKeyCard';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { makeBackup } from '../services/makeBackup';
import { setRecoveryKeyKept } from '../services/recoveryKeyStorage';
import { strings } from '../strings';

export function BackupScreen(): ReactNode {
  const status = useBackupStatus();
  const [progress, setProgress] = useState(0);
  const keeping = useWrite(setRecoveryKeyKept);
  const isKeyKept = keeping.isPending ? keeping.variables : Boolean(status?.hasRecoveryKey);
  const making = useWrite(makeBackup);
  const unreadableFiles = making.data?.unreadableFiles ?? 0;
  useAnnouncement(making.isSuccess ? strings.checkTitle : undefined);

  const footer = (
    <>
      {making.isPending && <ProgressBar fraction={progress} label={strings.making} />}
      <Button
        label={strings.make}
        isBusy={making.isPending}
        disabled={!isKeyKept}
        onPress={() => making.mutate(setProgress)}
      />
      <Text variant="caption" tone="textQuiet" centered>
        {status && (isKeyKept ? strings.lastBackup(status) : strings.keepKeyFirst)}
      </Text>
    </>
  );

  return (
    <Screen title={strings.backUp} footer={footer}>
      <View style={styles.lead}>
        <Text variant="heading">{strings.headline}</Text>
        <Text tone="textSecondary">{strings.intro}</Text>
      </View>
      {making.isSuccess && <Notice title={strings.checkTitle} message={strings.checkMessage} />}
      {unreadableFiles > 0 && <Notice tone="expiring" message={strings.leftOut(unreadableFiles)} />}
      <View>
        <RecoveryKeyCard label={strings.recoveryKey} />
        {status?.lastBackupAt === null && (
          <SwitchRow
            title={strings.keptKey}
            value={isKeyKept}
            onChange={(isKept) => keeping.mutate(isKept)}
          />
        )}
      </View>
      {status && status.automatic !== 'unavailable' && (
        <AutomaticBackupsSection hasRecoveryKey={status.hasRecoveryKey} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs },
});
