import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/lib/ServicesContext';

import { openPdf, type PdfInPages } from '../services/openPdf';
import type { NamedFile } from '../types';

/** Both are absent while it opens. */
interface Opening {
  pdf?: PdfInPages;
  error?: unknown;
}

/** Keeps a PDF open for as long as the component is mounted. */
export function usePdf(file: NamedFile): Opening {
  const services = useServices();
  const [result, setResult] = useState<Opening>({});
  const open = useEffectEvent(() => openPdf(services, file));

  useEffect(() => {
    const opening: Promise<Opening> = open().then(
      (pdf) => ({ pdf }),
      (error: unknown) => ({ error }),
    );
    void opening.then(setResult);
    return () => void opening.then(({ pdf }) => pdf?.close());
  }, []);

  return result;
}
