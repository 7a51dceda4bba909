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
`;
