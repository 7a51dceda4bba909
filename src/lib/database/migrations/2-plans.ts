export const plans = `
  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles ON DELETE RESTRICT,
    kind TEXT NOT NULL,
    documentId TEXT REFERENCES documents ON DELETE SET NULL,
    title TEXT NOT NULL,
    targetDate TEXT,
    notes TEXT NOT NULL,
    remindAt TEXT,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    unlinkedAt TEXT
  ) STRICT;
  CREATE INDEX plansByDocument ON plans (documentId);

  CREATE TRIGGER planWithoutDocumentIsStandalone AFTER UPDATE OF documentId ON plans
  WHEN NEW.documentId IS NULL AND OLD.documentId IS NOT NULL
  BEGIN
    UPDATE plans SET kind = 'standalone', unlinkedAt = strftime('%Y-%m-%dT%H:%M:%fZ', 'now')
    WHERE id = NEW.id;
  END;

  CREATE TRIGGER planFollowsItsDocument AFTER UPDATE OF profileId ON documents
  WHEN NEW.profileId <> OLD.profileId
  BEGIN
    UPDATE plans SET profileId = NEW.profileId WHERE documentId = NEW.id;
  END;

  CREATE TABLE planSteps (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL,
    "order" INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX planStepsByPlan ON planSteps (planId);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL REFERENCES plans ON DELETE CASCADE,
    name TEXT NOT NULL,
    path TEXT NOT NULL,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX attachmentsByPlan ON attachments (planId);
`;
