export const sharing = `
  -- A link outlives its document, as it has yet to be revoked on the server.
  CREATE TABLE shareLinks (
    id TEXT PRIMARY KEY,
    documentId TEXT REFERENCES documents ON DELETE SET NULL,
    token TEXT NOT NULL,
    fields TEXT NOT NULL,
    expiresAt TEXT NOT NULL,
    revoked INTEGER NOT NULL,
    serverId TEXT NOT NULL
  ) STRICT;
`;
