import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { useAction } from '@/lib/queries';
import { confirm, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { exportDocuments } from '../services/csvStorage';
import { strings } from '../strings';

export function CsvSettingsRows(): ReactNode {
  const count = useDocuments().length;
  const exporting = useAction(exportDocuments);

  async function askToExport(): Promise<void> {
    const isWanted = await confirm({
      title: strings.exportQuestion(count),
      message: strings.exportWarning,
      confirmLabel: strings.exportConfirm,
    });
    if (isWanted) exporting.mutate();
  }

  return (
    <>
      <Row
        icon={icons.share}
        title={strings.exportTitle}
        subtitle={count === 0 ? strings.nothingToExport : strings.exportHint}
        disabled={count === 0 || exporting.isPending}
        onPress={askToExport}
      />
      <Row
        icon={icons.table}
        title={strings.importTitle}
        subtitle={strings.importHint}
        onPress={() => router.navigate('/import-csv')}
      />
    </>
  );
}
