export const documentFiles = `
  ALTER TABLE documents ADD COLUMN attachments TEXT NOT NULL DEFAULT '[]';
`;
