export const reminders = `
  CREATE TABLE reminderSettings (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    documentId TEXT UNIQUE REFERENCES documents ON DELETE CASCADE,
    offsetsDays TEXT NOT NULL
  ) STRICT;

  CREATE TABLE remindersSeen (
    documentId TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    seenAt TEXT NOT NULL
  ) STRICT;

  -- A row outlives its document or plan, as its notification has yet to be cancelled.
  CREATE TABLE scheduledReminders (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES documents ON DELETE SET NULL,
    planId TEXT REFERENCES plans ON DELETE SET NULL,
    fireAt TEXT NOT NULL,
    osNotificationId TEXT NOT NULL,
    armedWith TEXT
  ) STRICT;
`;
