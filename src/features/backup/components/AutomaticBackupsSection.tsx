import type { ReactNode } from 'react';

import { type StoredQuery, usePhoneChange, useStored } from '@/lib/queries';
import { Notice, Section, SwitchRow, TextButton } from '@/shared/components';

import { backupStatusQuery } from '../hooks/useBackupStatus';
import {
  type AutomaticBackups,
  automaticBackups,
  turnOffAutomaticBackups,
  turnOnAutomaticBackups,
} from '../services/automaticBackups';
import { KEPT_COPIES } from '../services/folderCopies';
import { strings } from '../strings';

const settingQuery: StoredQuery<AutomaticBackups | null> = {
  key: [...backupStatusQuery.key, 'automatic'],
  load: ({ secrets }) => automaticBackups.read(secrets),
};

export function AutomaticBackupsSection({
  hasRecoveryKey,
}: {
  hasRecoveryKey: boolean;
}): ReactNode {
  const { data: setting } = useStored(settingQuery);
  const switching = usePhoneChange((services, isOn: boolean) =>
    isOn ? turnOnAutomaticBackups(services) : turnOffAutomaticBackups(services),
  );
  const unreadableFiles = setting?.copies.at(0)?.unreadableFiles ?? 0;

  return (
    <>
      {setting?.isFailing && (
        <Notice tone="expired" title={strings.failingTitle} message={strings.failingMessage}>
          <TextButton label={strings.chooseFolder} onPress={() => switching.mutate(true)} />
        </Notice>
      )}
      <Section note={strings.automaticNote(KEPT_COPIES)}>
        <SwitchRow
          title={strings.automatic}
          subtitle={hasRecoveryKey ? undefined : strings.keepKeyFirst}
          value={switching.isPending ? switching.variables : Boolean(setting)}
          onChange={(isOn) => switching.mutate(isOn)}
          disabled={!hasRecoveryKey || switching.isPending}
        />
      </Section>
      {unreadableFiles > 0 && <Notice tone="expiring" message={strings.leftOut(unreadableFiles)} />}
    </>
  );
}
