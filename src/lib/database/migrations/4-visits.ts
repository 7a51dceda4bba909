/** The other Schengen visas of the person who holds a trigger's row. */
function otherVisasOf(row: 'NEW' | 'OLD'): string {
  return `
    SELECT other.eesFirstDate FROM documents AS other
    WHERE other.profileId = ${row}.profileId AND other.id <> ${row}.id AND other.isSchengen
      AND coalesce(other.birthDate = ${row}.birthDate, TRUE)`;
}

const holdersEesDate = `${otherVisasOf('NEW')} AND other.eesFirstDate IS NOT NULL LIMIT 1`;

export const visits = `
  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    entryDate TEXT NOT NULL,
    exitDate TEXT,
    note TEXT NOT NULL
  ) STRICT;
  CREATE INDEX visitsByDocument ON visits (documentId);

  CREATE TABLE stayRules (
    documentId TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    maxDays INTEGER NOT NULL,
    windowDays INTEGER NOT NULL,
    validFrom TEXT,
    validTo TEXT
  ) STRICT;

  -- The EES date belongs to the person, so a visa takes its holder's by whatever way it arrives.
  CREATE INDEX documentsWithEesDate ON documents (profileId) WHERE eesFirstDate IS NOT NULL;

  CREATE TRIGGER eesDateOfNewVisa AFTER INSERT ON documents
  WHEN NEW.isSchengen AND NEW.eesFirstDate IS NULL
  BEGIN
    UPDATE documents SET eesFirstDate = (${holdersEesDate}) WHERE id = NEW.id;
  END;

  CREATE TRIGGER eesDateOfChangedVisa AFTER UPDATE ON documents
  WHEN (NEW.isSchengen, NEW.profileId, NEW.birthDate)
    IS NOT (OLD.isSchengen, OLD.profileId, OLD.birthDate)
  BEGIN
    UPDATE documents SET eesFirstDate = CASE
      WHEN NOT NEW.isSchengen THEN NULL
      WHEN EXISTS (${otherVisasOf('NEW')}) THEN (${holdersEesDate})
      -- The date stays with the former holder, unless this visa was the only one to carry it.
      WHEN EXISTS (${otherVisasOf('OLD')}) THEN NULL
      ELSE NEW.eesFirstDate
    END WHERE id = NEW.id;
  END;
`;
