import { z } from 'zod';

import { documentFieldsSchemaOn } from '@/features/documents/headless';
import { LONGEST_PROFILE_NAME } from '@/features/profiles/headless';
import type { IsoDate } from '@/lib/dates';
import { textOfAtMost } from '@/shared/schemas';

import { reasons } from '../reasons';
import type { DocumentRow } from '../types';
import { DOCUMENT_LAYOUT, type DocumentColumn } from './documentLayout';
import { isVisaFreeStay, passportNumbers } from './documentNumbers';
import { readDocumentRow } from './readDocumentRow';
import { byLine, readTable } from '../table/readTable';
import type { Choices, CsvContents } from '../table/types';

const profileRule = z.object({ profile: textOfAtMost(LONGEST_PROFILE_NAME) });

/** A row that the file and the user's choices leave in doubt is skipped, with the reason. */
export function readDocumentsCsv(
  bytes: Uint8Array,
  today: IsoDate,
  choices: Choices<DocumentColumn> = {},
): CsvContents<DocumentColumn, DocumentRow> {
  const documentRules = documentFieldsSchemaOn(today);
  const contents = readTable(bytes, {
    layout: DOCUMENT_LAYOUT,
    today,
    choices,
    readRow(cells) {
      const row = readDocumentRow(cells, today);
      cells.check(documentRules, row);
      cells.check(profileRule, row);
      return row;
    },
  });

  const passports = passportNumbers(contents.rows);
  const stays = contents.rows
    .filter((row) => isVisaFreeStay(row, passports))
    .map(({ line }) => ({ line, reason: reasons.document.visaFree }));
  return {
    ...contents,
    rows: contents.rows.filter((row) => !isVisaFreeStay(row, passports)),
    skipped: [...contents.skipped, ...stays].sort(byLine),
  };
}
