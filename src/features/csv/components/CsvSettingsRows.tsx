import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { listVisits } from '@/features/visits/headless';
import { type StoredQuery, useAction, useStored } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { confirm, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { exportDocuments, exportTrips } from '../services/csvFiles';
import { documentWords, strings, tripWords, type Words } from '../strings';

interface ExportRowProps {
  words: Words;
  /** Undefined until it is known. */
  count: number | undefined;
  share(services: Services): Promise<void>;
}

const tripCountQuery: StoredQuery<number> = {
  key: ['csv', 'tripCount'],
  load: async ({ database }) => (await listVisits(database)).length,
};

function ExportRow({ words, count, share }: ExportRowProps): ReactNode {
  const exporting = useAction(share);

  async function askToExport(): Promise<void> {
    const isWanted = await confirm({
      title: words.exportQuestion(count ?? 0),
      message: words.exportWarning,
      confirmLabel: strings.exportConfirm,
    });
    if (isWanted) exporting.mutate();
  }

  return (
    <Row
      icon={icons.share}
      title={words.exportTitle}
      subtitle={count === 0 ? words.nothingToExport : words.exportHint}
      disabled={!count || exporting.isPending}
      onPress={askToExport}
    />
  );
}

export function CsvSettingsRows(): ReactNode {
  const documentCount = useDocuments().length;
  const tripCount = useStored(tripCountQuery).data;
  return (
    <>
      <ExportRow words={documentWords} count={documentCount} share={exportDocuments} />
      <Row
        icon={icons.table}
        title={documentWords.importTitle}
        subtitle={documentWords.importHint}
        onPress={() => router.navigate('/import-csv')}
      />
      <ExportRow words={tripWords} count={tripCount} share={exportTrips} />
      <Row
        icon={icons.suitcase}
        title={tripWords.importTitle}
        subtitle={tripWords.importHint}
        onPress={() => router.navigate('/import-trips')}
      />
    </>
  );
}
