import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type StoredQuery, useStored, useWrite } from '@/lib/queries';
import { Button, Loaded, Notice, ProgressBar, Screen, SwitchRow, Text } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { RecoveryKeyCard } from '../components/RecoveryKeyCard';
import { useLastBackup } from '../hooks/useLastBackup';
import { loadRecoveryKey } from '../services/backupSettings';
import { makeBackup } from '../services/makeBackup';
import { strings } from '../strings';

const recoveryKeyQuery: StoredQuery<string> = { key: ['recoveryKey'], load: loadRecoveryKey };

export function BackupScreen(): ReactNode {
  const recoveryKey = useStored(recoveryKeyQuery);
  const lastBackup = useLastBackup();
  const [hasKeptKey, setHasKeptKey] = useState(false);
  const [progress, setProgress] = useState(0);
  const making = useWrite(makeBackup);
  const unreadableFiles = making.data?.unreadableFiles ?? 0;
  useAnnouncement(making.isSuccess ? strings.checkTitle : undefined);

  const footer = (
    <>
      {making.isPending && <ProgressBar fraction={progress} label={strings.making} />}
      <Button
        label={strings.make}
        isBusy={making.isPending}
        disabled={!lastBackup.exists && !hasKeptKey}
        onPress={() => making.mutate(setProgress)}
      />
      <Text variant="caption" tone="textQuiet" centered>
        {lastBackup.description}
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
      <Loaded query={recoveryKey}>{(key) => <RecoveryKeyCard recoveryKey={key} />}</Loaded>
      {!lastBackup.exists && (
        <SwitchRow title={strings.keptKey} value={hasKeptKey} onChange={setHasKeptKey} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs },
});
