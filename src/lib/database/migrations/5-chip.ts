export const chip = `
  CREATE TABLE chipReads (
    documentId TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    originalChip TEXT NOT NULL
  ) STRICT;

  CREATE TABLE chipFiles (
    path TEXT PRIMARY KEY,
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    name TEXT NOT NULL
  ) STRICT;
  CREATE INDEX chipFilesByDocument ON chipFiles (documentId);

  CREATE TABLE verifiedCards (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL UNIQUE REFERENCES documents ON DELETE CASCADE,
    issuedAt TEXT NOT NULL,
    payloadHash TEXT NOT NULL,
    facts TEXT NOT NULL,
    paper TEXT NOT NULL,
    wasReset INTEGER NOT NULL
  ) STRICT;

  CREATE TRIGGER verificationReset AFTER UPDATE OF nfcVerified ON documents
  WHEN old.nfcVerified AND NOT new.nfcVerified
  BEGIN
    DELETE FROM chipReads WHERE documentId = new.id;
    DELETE FROM chipFiles WHERE documentId = new.id;
    UPDATE verifiedCards SET wasReset = 1 WHERE documentId = new.id;
  END;

  CREATE TABLE masterLists (
    id TEXT PRIMARY KEY,
    signer TEXT NOT NULL,
    signedOn TEXT,
    authorityFingerprint TEXT,
    certificateCounts TEXT NOT NULL,
    importedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE issuerCertificates (
    country TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES masterLists ON DELETE CASCADE,
    certificates TEXT NOT NULL
  ) STRICT;
`;
