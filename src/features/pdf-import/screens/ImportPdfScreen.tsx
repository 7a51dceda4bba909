import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator } from 'react-native';

import { FileProblem } from '@/features/attachments';
import { pickAttachment } from '@/features/attachments/headless';
import { NeedsRoom, useOpenReview } from '@/features/capture';
import { startReview } from '@/features/documents';
import { useAction } from '@/lib/queries';
import { Button, EmptyState, Screen, Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';
import { useColors } from '@/shared/theme';

import { draftFromFile } from '../services/draftFromFile';
import { strings } from '../strings';

// The screen shows a failure itself.
const NO_TOAST = { onError: (): void => undefined };

function ImportPdf(): ReactNode {
  const colors = useColors();
  const read = useAction(draftFromFile, NO_TOAST);
  const pick = useAction((services) => pickAttachment(services, 'file', []), {
    onSuccess: (file) => file && read.mutate(file),
    // The file that was picked before is no longer the one in question.
    onError: read.reset,
  });
  useOpenReview(read.data ?? null);

  const openPicker = useEffectEvent(() => pick.mutate());
  useEffect(() => openPicker(), []);

  const isCancelled = pick.data === null && read.isIdle;
  useEffect(() => {
    if (isCancelled) goBack();
  }, [isCancelled]);

  const error = pick.error ?? read.error;
  if (!error) {
    return (
      <Screen title={strings.title}>
        <EmptyState
          {...(read.isIdle ? strings.choosing : strings.reading)}
          art={<Seal tone="text" size={112} icon={icons.page} {...strings.seal} />}
        >
          <ActivityIndicator aria-hidden color={colors.outline} />
        </EmptyState>
      </Screen>
    );
  }

  const file = read.variables;
  const footer = (
    <>
      {file && (
        <Button
          label={strings.keep}
          disabled={pick.isPending}
          onPress={() => startReview({ values: { type: 'other', attachments: [file] } }, 'replace')}
        />
      )}
      <Button
        label={strings.chooseAnother}
        variant={file ? 'quiet' : undefined}
        disabled={pick.isPending}
        onPress={pick.mutate}
      />
    </>
  );
  return (
    <Screen title={strings.title} footer={footer}>
      <FileProblem error={error} />
    </Screen>
  );
}

export function ImportPdfScreen(): ReactNode {
  return (
    <NeedsRoom>
      <ImportPdf />
    </NeedsRoom>
  );
}
