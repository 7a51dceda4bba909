export const chip = `
  CREATE TABLE chipFiles (
    path TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    name TEXT NOT NULL
  ) STRICT;

  CREATE TABLE verifiedCards (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL UNIQUE REFERENCES documents ON DELETE CASCADE,
    issuedAt TEXT NOT NULL,
    payloadHash TEXT NOT NULL
  ) STRICT;
`;
