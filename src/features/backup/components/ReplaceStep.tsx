import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { useDocuments } from '@/features/documents';
import { formatInstant } from '@/lib/dates';
import { describeError } from '@/lib/errors';
import { useWrite } from '@/lib/queries';
import {
  Button,
  confirm,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Section,
  showToast,
  Text,
} from '@/shared/components';
import { icons } from '@/shared/icons';

import type { UnlockedBackup } from '../services/openBackup';
import { restoreBackup } from '../services/restoreBackup';
import { strings } from '../strings';

const COUNTED = [
  ['profiles', icons.person],
  ['documents', icons.passport],
  ['visits', icons.stamp],
  ['plans', icons.checklist],
  ['files', icons.photo],
] as const;

export function ReplaceStep({ backup }: { backup: UnlockedBackup }): ReactNode {
  const documentsHere = useDocuments().length;
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const restoring = useWrite((services) => restoreBackup(services, backup, setProgress), {
    onSuccess: () => showToast(strings.restored),
    onError: (failure) => setError(describeError(failure)),
  });

  // Whatever was saved on another screen meanwhile would be wiped when the records are swapped.
  usePreventRemove(restoring.isPending, () => undefined);
  useEffect(() => {
    if (restoring.isSuccess) router.dismissTo('/');
  }, [restoring.isSuccess]);

  async function askAndRestore(): Promise<void> {
    setError(null);
    const isConfirmed = await confirm({
      title: strings.replaceTitle,
      message: strings.replaceMessage(documentsHere),
      confirmLabel: strings.replace,
      isDestructive: documentsHere > 0,
    });
    if (isConfirmed) restoring.mutate();
  }

  const footer = (
    <>
      {error !== null && <Notice tone="expired" message={error} />}
      {restoring.isPending && <ProgressBar fraction={progress} label={strings.restoring} />}
      <Button label={strings.restore} isBusy={restoring.isPending} onPress={askAndRestore} />
    </>
  );

  return (
    <Screen
      title={strings.restoreTitle}
      onBack={restoring.isPending ? null : undefined}
      footer={footer}
    >
      <Text variant="heading">{strings.madeOn(formatInstant(backup.summary.createdAt))}</Text>
      <Section label={strings.holds} note={strings.notCarried}>
        {COUNTED.map(([kind, icon]) => (
          <Row
            key={kind}
            icon={icon}
            title={strings.counts[kind]}
            value={String(backup.summary.counts[kind])}
          />
        ))}
      </Section>
    </Screen>
  );
}
