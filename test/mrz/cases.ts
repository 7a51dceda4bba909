import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MrzReading } from '@/features/capture/mrz/readMrz';
import type { DocumentField, DocumentFields } from '@/features/documents/headless';

export const CASES_FOLDER = path.join(__dirname, '../cases/mrz');

const KEY_FIELDS: DocumentField[] = ['number', 'birthDate', 'expiryDate'];

/** A synthetic document, the OCR text of its frames, and what it says. */
export interface NoisyCase {
  id: string;
  tier: 'clean' | 'typical' | 'hard';
  today: string;
  frames: string[][];
  truth: Partial<DocumentFields>;
}

export type Answer = Pick<MrzReading, 'failedFields' | 'unsureFields'> & {
  fields: Partial<Record<DocumentField, unknown>>;
};

/** Counts of documents. A wrong field is silent if it is marked neither failed nor unsure. */
export interface Score {
  total: number;
  allRight: number;
  keyFieldsRight: number;
  silentInKeyFields: number;
  silentElsewhere: number;
  rightAndUnmarked: number;
}

export function loadNoisyCases(file: string = path.join(CASES_FOLDER, 'noisy.jsonl')): NoisyCase[] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export function score(cases: NoisyCase[], answers: (Answer | null)[]): Score {
  const results = cases.flatMap(({ truth }, index) => {
    const answer = answers[index];
    if (!answer) return [];
    const marked = [...answer.failedFields, ...answer.unsureFields];
    const wrong = (Object.keys(truth) as DocumentField[]).filter(
      (field) => answer.fields[field] !== truth[field],
    );
    return { marked, wrong, silent: wrong.filter((field) => !marked.includes(field)) };
  });
  const isKey = (field: DocumentField): boolean => KEY_FIELDS.includes(field);
  const right = results.filter(({ wrong }) => wrong.length === 0);
  return {
    total: cases.length,
    allRight: right.length,
    keyFieldsRight: results.filter(({ wrong }) => !wrong.some(isKey)).length,
    silentInKeyFields: results.filter(({ silent }) => silent.some(isKey)).length,
    silentElsewhere: results.filter(({ silent }) => !silent.every(isKey)).length,
    rightAndUnmarked: right.filter(({ marked }) => marked.length === 0).length,
  };
}
