/** Several sources of certificates side by side, where there was one master list. */
export const issuerSources = `
  ALTER TABLE masterLists ADD COLUMN kind TEXT NOT NULL DEFAULT 'list';
  ALTER TABLE masterLists ADD COLUMN fileName TEXT;

  CREATE TABLE certificatesBySource (
    country TEXT NOT NULL,
    listId TEXT NOT NULL REFERENCES masterLists ON DELETE CASCADE,
    certificates TEXT NOT NULL,
    PRIMARY KEY (country, listId)
  ) STRICT;
  INSERT INTO certificatesBySource
    SELECT country, listId, certificates FROM issuerCertificates ORDER BY rowid;
  DROP TABLE issuerCertificates;
  ALTER TABLE certificatesBySource RENAME TO issuerCertificates;
`;
