import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { losesVerification, useDocuments } from '@/features/documents';
import { useCurrentProfile, useProfiles } from '@/features/profiles';
import { useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Button, EmptyState, Notice, Screen, SwitchRow, Text } from '@/shared/components';
import { useColors } from '@/shared/theme';

import { importDocuments } from '../services/csvStorage';
import { strings } from '../strings';
import type { CsvFile, ImportPlan } from '../types';
import { PlanCounts } from './PlanCounts';
import { PlanNotices } from './PlanNotices';
import { PlanRows } from './PlanRows';
import { planImport } from '../utils/planImport';

interface ImportPreviewProps {
  file: CsvFile;
  isPicking: boolean;
  onPick(): void;
  onImported(plan: ImportPlan): void;
}

/** What a file would do. It follows the wallet, so rows past the cap come in once Pro is bought. */
export function ImportPreview({
  file,
  isPicking,
  onPick,
  onImported,
}: ImportPreviewProps): ReactNode {
  const services = useServices();
  const colors = useColors();
  const documents = useDocuments();
  const profiles = useProfiles();
  const isPro = useIsPro();
  const fallbackProfileId = useCurrentProfile().id;
  const [updatesExisting, setUpdatesExisting] = useState(true);
  const { mutate: store, isPending } = useWrite(importDocuments, { onSuccess: onImported });

  const request = useMemo(
    () => ({ contents: file, updatesExisting, fallbackProfileId }),
    [file, updatesExisting, fallbackProfileId],
  );
  // Not while storing: the wallet then fills with the file's own rows, and all would look repeated.
  const plan = useMemo(
    () => (isPending ? null : planImport(services, { documents, profiles, isPro }, request)),
    [isPending, services, documents, profiles, isPro, request],
  );

  if (!plan) {
    const spinner = <ActivityIndicator aria-hidden size="large" color={colors.outline} />;
    return (
      <Screen title={strings.importTitle}>
        <EmptyState art={spinner} title={strings.importing} message={file.name} />
      </Screen>
    );
  }

  const hasChanges = plan.added.length + plan.updated.length > 0;
  const unverified = plan.updated.filter(({ before, document }) =>
    losesVerification(before, document),
  );
  return (
    <Screen
      title={strings.importTitle}
      footer={
        <>
          {hasChanges && <Button label={strings.confirmImport} onPress={() => store(request)} />}
          <Button
            label={strings.chooseAnother}
            variant={hasChanges ? 'quiet' : 'primary'}
            isBusy={isPicking}
            onPress={onPick}
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="label" tone="textQuiet">
          {strings.rowCount(file.rows.length + file.skipped.length)}
          {file.unusedColumns.length > 0 && ` · ${strings.unusedColumns(file.unusedColumns)}`}
        </Text>
      </View>
      <PlanCounts plan={plan} labels={strings.planned} />
      {plan.differingDuplicates > 0 && (
        <SwitchRow
          title={strings.updateExisting}
          subtitle={strings.duplicates(plan.differingDuplicates)}
          value={updatesExisting}
          onChange={setUpdatesExisting}
        />
      )}
      {unverified.length > 0 && (
        <Notice tone="expiring" message={strings.verificationWarning(unverified.length)} />
      )}
      <PlanNotices plan={plan} />
      <PlanRows plan={plan} labels={strings.planned} />
    </Screen>
  );
}
