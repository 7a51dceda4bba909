// Random, so that a rollback or a restore never gives one revision to two contents.
const NEW_REVISION = 'hex(randomblob(8))';

const REVISE_HOLDERS = `BEGIN UPDATE holdersRevision SET revision = ${NEW_REVISION}; END`;

/** The columns of a document that decide who its holder is said to be. */
function holderFacts(row: 'OLD' | 'NEW'): string {
  return 'holderId type givenNames surname birthDate nationality sex issueDate replacedById'
    .split(' ')
    .map((column) => `${row}.${column}`)
    .join();
}

/** A revision changes with what it stands for, so that only what has changed is read again. */
export const revisions = `
  CREATE TABLE documentRevisions (
    id TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    revision TEXT NOT NULL
  ) STRICT;
  INSERT INTO documentRevisions SELECT id, ${NEW_REVISION} FROM documents ORDER BY rowid;

  CREATE TRIGGER newDocumentGetsRevision AFTER INSERT ON documents
  BEGIN INSERT INTO documentRevisions VALUES (NEW.id, ${NEW_REVISION}); END;
  CREATE TRIGGER changedDocumentGetsRevision AFTER UPDATE ON documents
  BEGIN UPDATE documentRevisions SET revision = ${NEW_REVISION} WHERE id = NEW.id; END;

  CREATE TABLE holdersRevision (revision TEXT NOT NULL) STRICT;
  INSERT INTO holdersRevision VALUES (${NEW_REVISION});

  CREATE TRIGGER newDocumentRevisesHolders AFTER INSERT ON documents ${REVISE_HOLDERS};
  CREATE TRIGGER deletedDocumentRevisesHolders AFTER DELETE ON documents ${REVISE_HOLDERS};
  CREATE TRIGGER changedDocumentRevisesHolders AFTER UPDATE ON documents
  WHEN (${holderFacts('OLD')}) IS NOT (${holderFacts('NEW')}) ${REVISE_HOLDERS};
  CREATE TRIGGER changedHolderRevisesHolders AFTER UPDATE ON holders ${REVISE_HOLDERS};
  CREATE TRIGGER changedProfileRevisesHolders AFTER UPDATE ON profiles ${REVISE_HOLDERS};
`;
