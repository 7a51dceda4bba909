import { type HeldDocument, knownPeople } from '../../people';
import type { SqlConnection } from '../database';
import { insertRows } from '../insertRows';

interface OldDocument extends Omit<HeldDocument, 'holderId'> {
  id: string;
  type: string;
  number: string;
  visaCategory: string | null;
  replacedById: string | null;
}

interface Converted extends OldDocument, HeldDocument {
  passportId?: string;
}

// Version 6 kept these facts in the visa's category.
const LONG_STAY = /^(type |category |visa )?d\d*\b|\bnational\b|\blong[ -]?stay/i;
const VISA_FREE = /^visa[ -]?free$/i;
const ELECTRONIC = /\b(esta|(nz)?eta|etias|e-?visa|e-?visitor|electronic)\b/i;

const ADD_COLUMNS = `
  DROP TRIGGER eesDateOfNewVisa;
  DROP TRIGGER eesDateOfChangedVisa;
  DROP INDEX documentsWithEesDate;

  CREATE TABLE holders (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    eesFirstDate TEXT
  ) STRICT;

  ALTER TABLE documents ADD COLUMN holderId TEXT REFERENCES holders;
  ALTER TABLE documents ADD COLUMN title TEXT;
  ALTER TABLE documents ADD COLUMN lostOn TEXT;
  ALTER TABLE documents ADD COLUMN visaKind TEXT;
  ALTER TABLE documents ADD COLUMN daysAllowed INTEGER;
  ALTER TABLE documents ADD COLUMN validFrom TEXT;
  ALTER TABLE documents ADD COLUMN isElectronic INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE documents ADD COLUMN passportId TEXT REFERENCES documents ON DELETE SET NULL;
  ALTER TABLE documents ADD COLUMN passportEndedOn TEXT;
  CREATE INDEX documentsByHolder ON documents (holderId);
  CREATE INDEX documentsByPassport ON documents (passportId);

  ALTER TABLE plans ADD COLUMN isAfterLoss INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE plans ADD COLUMN outcome TEXT;

  -- A renewal that keeps its number arrives as an edit, a scan or a row of a CSV file.
  CREATE TRIGGER documentRenewedInPlace AFTER UPDATE OF issueDate, expiryDate ON documents
  WHEN NEW.expiryDate > date(OLD.expiryDate, '+1 month') OR NEW.issueDate > date(OLD.issueDate, '+1 month')
  BEGIN
    UPDATE plans SET outcome = 'renewedInPlace' WHERE documentId = NEW.id AND outcome IS NULL;
  END;
  UPDATE plans SET outcome = 'renewedInPlace' FROM documents
  WHERE documents.id = documentId AND status = 'done' AND updatedAt > plans.createdAt
    AND (issueDate >= date(plans.createdAt) OR expiryDate > date(targetDate, '+1 year'));

  UPDATE preferences SET name = 'declinedReplacements' WHERE name = 'declinedHandovers';
`;

const FILL_COLUMNS = `
  UPDATE documents SET
    holderId = value ->> 'holderId', profileId = value ->> 'profileId',
    passportId = value ->> 'passportId', visaKind = value ->> 'visaKind',
    isElectronic = value ->> 'isElectronic'
  FROM json_each(?) WHERE documents.id = value ->> 'id'
`;

const FINISH = `
  -- An electronic visa names its passport only where no other could have been the one.
  UPDATE documents AS visa SET passportId = (
    SELECT min(passport.id) FROM documents AS passport
    LEFT JOIN documents AS next ON next.id = passport.replacedById
    WHERE passport.holderId = visa.holderId AND passport.type = 'passport'
      AND coalesce(passport.issueDate <= visa.issueDate, TRUE)
      AND coalesce(passport.expiryDate >= visa.issueDate, TRUE)
      AND coalesce(next.issueDate > visa.issueDate, TRUE)
    HAVING count(*) = 1
  ) WHERE isElectronic;

  -- Version 6 copied anyone's date to a visa without a birth date, so that one comes last.
  UPDATE holders SET eesFirstDate = (
    SELECT visa.eesFirstDate FROM documents AS visa
    WHERE holderId = holders.id AND visa.eesFirstDate IS NOT NULL
    ORDER BY birthDate IS NULL, visa.eesFirstDate LIMIT 1
  );
  ALTER TABLE documents DROP COLUMN eesFirstDate;
`;

function isVisaOf(category: RegExp, { type, visaCategory }: OldDocument): boolean {
  return type === 'visa' && category.test(visaCategory?.trim() ?? '');
}

/** The documents that say most about a person come first, so that the others can join them. */
function fullestFirst(one: OldDocument, other: OldDocument): number {
  return (
    Number(one.birthDate === null) - Number(other.birthDate === null) ||
    other.givenNames.length - one.givenNames.length
  );
}

/** A visa-free record is a copy of its passport, which may have been corrected or moved since. */
function isCopyOf(record: OldDocument, passport: OldDocument): boolean {
  return (
    passport.type === 'passport' &&
    passport.number === record.number &&
    (passport.givenNames === record.givenNames || passport.birthDate === record.birthDate)
  );
}

function withHolders(documents: OldDocument[]): Converted[] {
  const people = knownPeople([]);
  const converted = new Map<string, Converted>();
  const byId = new Map(documents.map((document) => [document.id, document]));
  const replaced = documents.filter(({ replacedById }) => replacedById !== null);

  /** By marking a replacement, the user has said that both documents are one person's. */
  function give(document: OldDocument, holderId: string): void {
    const { id, profileId, replacedById } = document;
    converted.set(id, { ...document, holderId });
    people.add({ ...document, holderId });

    const olderOnes = replaced.filter((older) => older.replacedById === id);
    for (const linked of [byId.get(replacedById ?? ''), ...olderOnes]) {
      if (linked?.profileId === profileId && !converted.has(linked.id)) give(linked, holderId);
    }
  }

  function giveToSuggested(document: OldDocument): void {
    if (converted.has(document.id)) return;
    give(document, people.suggestHolder(document, document.profileId) ?? `holder-${document.id}`);
  }

  const printed = documents.filter((document) => !isVisaOf(VISA_FREE, document));
  printed.sort(fullestFirst).forEach(giveToSuggested);

  for (const record of documents.filter((document) => isVisaOf(VISA_FREE, document))) {
    const passport = [...converted.values()].find((document) => isCopyOf(record, document));
    if (passport) {
      const { id: passportId, holderId, profileId } = passport;
      converted.set(record.id, { ...record, passportId, holderId, profileId });
    } else {
      giveToSuggested(record);
    }
  }
  return [...converted.values()];
}

function newColumns(document: Converted): object {
  const { id, type, holderId, profileId, passportId } = document;
  const kind = isVisaOf(LONG_STAY, document) ? 'long' : 'short';
  const visaKind = type === 'visa' ? kind : null;
  const isElectronic = isVisaOf(ELECTRONIC, document);
  return { id, holderId, profileId, passportId, visaKind, isElectronic };
}

export async function holders(connection: SqlConnection): Promise<void> {
  await connection.runScript(ADD_COLUMNS);

  const documents = withHolders(
    await connection.all<OldDocument>(`
      SELECT id, profileId, type, number, givenNames, surname, birthDate, visaCategory, replacedById
      FROM documents ORDER BY createdAt, rowid`),
  );
  const rows = [...new Map(documents.map(({ holderId, profileId }) => [holderId, profileId]))];
  await insertRows(connection, { table: 'holders', columns: ['id', 'profileId'], rows });
  await connection.run(FILL_COLUMNS, [JSON.stringify(documents.map(newColumns))]);

  await connection.runScript(FINISH);
}
