import type { DocumentFields, TravelDocument } from '@/features/documents/headless';
import type { StoredHolder } from '@/features/holders/headless';
import type { Profile } from '@/features/profiles/headless';

import type { DocumentColumn } from './utils/columns';

/** The cells of one row. A cell in quotes can carry it over several lines. */
export interface CsvRecord {
  /** The physical line that it starts on, from 1. */
  line: number;
  /** Null when its quote marks do not pair up. */
  cells: string[] | null;
}

export interface CsvRow extends Pick<DocumentFields, DocumentColumn> {
  line: number;
  profile: string;
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface CsvContents {
  rows: CsvRow[];
  skipped: SkippedRow[];
  /** Headings of the columns that were not read. */
  unusedColumns: string[];
}

export interface CsvFile extends CsvContents {
  name: string;
}

export interface Wallet {
  /** Oldest first. */
  documents: TravelDocument[];
  profiles: Profile[];
  isPro: boolean;
}

export interface ImportRequest {
  contents: CsvContents;
  /** The answer to "Update existing?". */
  updatesExisting: boolean;
  /** For rows that name no profile, or one that cannot be made. */
  fallbackProfileId: string;
}

export interface AddedRow {
  line: number;
  document: TravelDocument;
}

export interface UpdatedRow extends AddedRow {
  before: TravelDocument;
}

/** What an import would do or, once it is stored, what it did. */
export interface ImportPlan {
  added: AddedRow[];
  updated: UpdatedRow[];
  skipped: SkippedRow[];
  newProfiles: Profile[];
  newHolders: StoredHolder[];
  /** Profiles that Free has no room for. */
  refusedProfiles: string[];
  /** How many of the skipped rows Pro would take. */
  rowsNeedingPro: number;
  /** How many rows hang on the answer to "Update existing?". */
  differingDuplicates: number;
}
