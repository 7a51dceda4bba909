export const documents = `
  CREATE TABLE preferences (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE entitlement (
    id TEXT PRIMARY KEY,
    pro INTEGER NOT NULL,
    checkedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    relation TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE RESTRICT,
    type TEXT NOT NULL,
    number TEXT NOT NULL,
    surname TEXT NOT NULL,
    givenNames TEXT NOT NULL,
    nationality TEXT NOT NULL,
    issuingCountry TEXT NOT NULL,
    birthDate TEXT,
    sex TEXT,
    issueDate TEXT,
    expiryDate TEXT,
    visaCategory TEXT,
    entries TEXT,
    isSchengen INTEGER NOT NULL,
    eesFirstDate TEXT,
    mrzRaw TEXT,
    images TEXT NOT NULL,
    extra TEXT NOT NULL,
    source TEXT NOT NULL,
    needsReview INTEGER NOT NULL,
    reviewMarks TEXT NOT NULL,
    nfcVerified INTEGER NOT NULL,
    nfcVerifiedAt TEXT,
    chipPhotoPath TEXT,
    replacedById TEXT REFERENCES documents ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX documentsByProfile ON documents (profileId);
  CREATE INDEX documentsByReplacement ON documents (replacedById);
`;
