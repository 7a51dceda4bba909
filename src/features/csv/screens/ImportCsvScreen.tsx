import { type ReactNode, useState } from 'react';

import { useAction } from '@/lib/queries';

import { ImportIntro } from '../components/ImportIntro';
import { ImportPreview } from '../components/ImportPreview';
import { ImportReport } from '../components/ImportReport';
import { pickCsvFile } from '../services/csvStorage';
import type { CsvFile, ImportPlan } from '../types';

export function ImportCsvScreen(): ReactNode {
  const [file, setFile] = useState<CsvFile | null>(null);
  const [report, setReport] = useState<ImportPlan | null>(null);
  const pick = useAction(pickCsvFile, {
    onSuccess(picked) {
      if (picked) setFile(picked);
    },
    onError: () => setFile(null),
  });
  const picker = { isPicking: pick.isPending, onPick: pick.mutate };

  if (report) return <ImportReport plan={report} />;
  if (!file) return <ImportIntro {...picker} error={pick.error} />;
  return <ImportPreview {...picker} file={file} onImported={(plan) => setReport(plan)} />;
}
