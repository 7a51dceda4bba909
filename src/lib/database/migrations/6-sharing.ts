export const sharing = `
  -- A link outlives its document, as it has yet to be revoked on the server.
  CREATE TABLE shareLinks (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES documents ON DELETE SET NULL,
    token TEXT NOT NULL,
    fields TEXT NOT NULL,
    expiresAt TEXT NOT NULL,
    revoked INTEGER NOT NULL,
    revokePending INTEGER NOT NULL,
    serverId TEXT NOT NULL,
    deviceToken TEXT NOT NULL
  ) STRICT;
  CREATE INDEX shareLinksByDocument ON shareLinks (documentId);

  -- Links that were asked for with no answer yet, and so may be live.
  CREATE TABLE unansweredShares (
    serverId TEXT PRIMARY KEY,
    deviceToken TEXT NOT NULL
  ) STRICT;
`;
