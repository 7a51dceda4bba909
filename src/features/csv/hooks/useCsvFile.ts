import { useState } from 'react';

import { useAction } from '@/lib/queries';
import { useToday } from '@/shared/hooks';

import { pickCsvFile } from '../services/csvFiles';
import type { Choices, CsvReader } from '../table/types';
import type { CsvFile } from '../types';

export interface FilePicker {
  /** Why the last file was refused. */
  error: Error | null;
  isPicking: boolean;
  pick(): void;
}

export interface OpenFile<Column extends string, Row> {
  file: CsvFile<Column, Row>;
  picker: FilePicker;
  /** Reads the file again with one more answer. */
  choose(choices: Choices<Column>): void;
}

interface CsvFileState<Column extends string, Row> extends Omit<OpenFile<Column, Row>, 'file'> {
  file: CsvFile<Column, Row> | null;
  /** As a key, it gives each file a fresh preview. */
  filesPicked: number;
}

export function useCsvFile<Column extends string, Row>(
  read: CsvReader<Column, Row>,
): CsvFileState<Column, Row> {
  const today = useToday();
  const [file, setFile] = useState<CsvFile<Column, Row> | null>(null);
  const [filesPicked, setFilesPicked] = useState(0);
  const picking = useAction((services) => pickCsvFile(services, read), {
    onSuccess(picked) {
      if (!picked) return;
      setFile(picked);
      setFilesPicked((count) => count + 1);
    },
    onError: () => setFile(null),
  });

  function choose(answer: Choices<Column>): void {
    if (!file) return;
    const choices = {
      ...file.choices,
      ...answer,
      positions: { ...file.choices.positions, ...answer.positions },
      sameForAll: { ...file.choices.sameForAll, ...answer.sameForAll },
    } as Choices<Column>;
    setFile({ ...file, ...read(file.bytes, today, choices), choices });
  }

  const picker = { error: picking.error, isPicking: picking.isPending, pick: picking.mutate };
  return { file, filesPicked, picker, choose };
}
