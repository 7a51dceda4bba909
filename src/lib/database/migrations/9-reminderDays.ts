export const reminderDays = `
  -- A plan's reminder was the moment of 09:00 where it was set, and becomes that day. If it was
  -- set in another zone, its time in UTC tells the day for any zone from UTC-10 to UTC+13:45.
  UPDATE plans SET remindAt = iif(
    time(remindAt, 'localtime') = '09:00:00',
    date(remindAt, 'localtime'),
    date(remindAt, '+4 hours', '+59 minutes'));

  ALTER TABLE remindersSeen RENAME TO remindersSeenAt;
  CREATE TABLE remindersSeen (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES documents ON DELETE CASCADE,
    planId TEXT REFERENCES plans ON DELETE CASCADE,
    date TEXT NOT NULL,
    seenBefore TEXT NOT NULL
  ) STRICT;
  -- From 09:00, that day's reminder was seen too.
  INSERT INTO remindersSeen
    SELECT 'expiry/' || id, id, NULL, expiryDate, date(seenAt, 'localtime', '+15 hours')
    FROM remindersSeenAt JOIN documents ON id = documentId WHERE expiryDate IS NOT NULL;
  DROP TABLE remindersSeenAt;

  -- No foreign key: a row outlives its document or plan, as its event has yet to be removed.
  CREATE TABLE calendarEvents (
    id TEXT PRIMARY KEY,
    account TEXT NOT NULL,
    title TEXT NOT NULL,
    reminderId TEXT NOT NULL,
    day TEXT NOT NULL,
    state TEXT NOT NULL,
    writtenAs TEXT
  ) STRICT;

  DELETE FROM preferences WHERE name = 'pauseExplainedInstall';
`;
