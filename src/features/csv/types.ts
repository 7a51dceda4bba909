import type { DocumentFields, DocumentType, TravelDocument } from '@/features/documents/headless';
import type { Holder, StoredHolder } from '@/features/holders/headless';
import type { Profile } from '@/features/profiles/headless';
import type { Traveller, VisitFields, VisitInput } from '@/features/visits/headless';

import type { Choices, CsvContents, SkippedRow } from './table/types';

/** A picked file, as it reads with the user's choices so far. */
export interface CsvFile<Column extends string, Row> extends CsvContents<Column, Row> {
  name: string;
  bytes: Uint8Array;
  choices: Choices<Column>;
}

type ReadRows<Row> = Pick<CsvContents<string, Row>, 'rows' | 'skipped'>;

/** What an import would do or, once it is stored, what it did. */
export interface ImportPlan<Item> {
  added: Item[];
  /** Left out by an import that only adds. */
  updated?: Item[];
  skipped: SkippedRow[];
}

export interface DocumentRow
  extends DocumentFields, Pick<TravelDocument, 'lostOn' | 'passportEndedOn' | 'reviewMarks'> {
  line: number;
  profile: string;
  /** What an export's other rows call this one. Empty in any other file, like the two below. */
  stampfoldId: string;
  replacedById: string;
  inPassportId: string;
}

export interface Wallet {
  /** Oldest first. */
  documents: TravelDocument[];
  profiles: Profile[];
  isPro: boolean;
}

export interface DocumentsRequest {
  contents: ReadRows<DocumentRow>;
  /** The answer to "Update existing?". */
  updatesExisting: boolean;
  /** For rows that name no profile, or one that cannot be made. */
  fallbackProfileId: string;
}

export interface PlannedDocument {
  line: number;
  document: TravelDocument;
  /** Set when the row updates a document. */
  before?: TravelDocument;
}

export interface NewOwners {
  newProfiles: Profile[];
  newHolders: StoredHolder[];
  /** Profiles that Free has no room for. */
  refusedProfiles: string[];
}

export interface DocumentsPlan extends Required<ImportPlan<PlannedDocument>>, NewOwners {
  /** How many of the skipped rows Pro would take. */
  rowsNeedingPro: number;
  /** How many rows hang on the answer to "Update existing?". */
  differingDuplicates: number;
}

export interface TripRow extends VisitFields {
  line: number;
  /** Who went, as the file has it: one name, several or none. */
  traveller: string;
  documentNumber: string;
  documentType: DocumentType | undefined;
}

export interface TravelWallet extends Omit<Wallet, 'profiles'> {
  travellers: Traveller[];
}

export interface TripsRequest {
  contents: ReadRows<TripRow>;
  /** For each unknown name, the ids of the holders that the user ticked. */
  whoIs: ReadonlyMap<string, string[]>;
}

export interface PlannedTrip {
  line: number;
  holder: Holder;
  document: TravelDocument;
  visit: VisitInput;
}

export interface TripsPlan extends ImportPlan<PlannedTrip> {
  /** What the file has for who went, where that fits nobody or several people. It may be empty. */
  unknownNames: string[];
}
