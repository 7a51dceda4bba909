import type { ReactNode } from 'react';

import { DocumentsImport } from '../components/DocumentsImport';
import { ImportIntro } from '../components/ImportIntro';
import { useCsvFile } from '../hooks/useCsvFile';
import { documentWords } from '../strings';
import { readDocumentsCsv } from '../utils/readDocumentsCsv';
import { DOCUMENT_TEMPLATE } from '../utils/writeDocumentsCsv';

export function ImportCsvScreen(): ReactNode {
  const { file, filesPicked, picker, choose } = useCsvFile(readDocumentsCsv);
  if (!file)
    return <ImportIntro words={documentWords} template={DOCUMENT_TEMPLATE} picker={picker} />;
  return <DocumentsImport key={filesPicked} file={file} picker={picker} choose={choose} />;
}
