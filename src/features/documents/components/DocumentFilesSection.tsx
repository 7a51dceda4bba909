import type { ReactNode } from 'react';

import { AddAttachmentButton, AttachmentRow, confirmRemoval } from '@/features/attachments';
import type { Attachment } from '@/features/attachments/headless';
import { useWrite } from '@/lib/queries';
import { Section } from '@/shared/components';

import { useDocumentName, useIsDocumentReadOnly } from '../hooks/useDocuments';
import { addFile, removeFile } from '../services/documentFiles';
import { strings } from '../strings';
import type { TravelDocument } from '../types';

/** A saved document's files. Each change is stored at once. */
export function DocumentFilesSection({ document }: { document: TravelDocument }): ReactNode {
  const { id, attachments } = document;
  const name = useDocumentName(document);
  const isReadOnly = useIsDocumentReadOnly(id);
  const add = useWrite((services, file: Attachment) => addFile(services, id, file));
  const remove = useWrite((services, file: Attachment) => removeFile(services, id, file));
  if (isReadOnly && attachments.length === 0) return null;

  async function askAndRemove(file: Attachment): Promise<void> {
    if (await confirmRemoval(file, name)) remove.mutate(file);
  }

  return (
    <Section label={strings.files}>
      {attachments.map((file) => (
        <AttachmentRow key={file.id} attachment={file} onRemove={askAndRemove} />
      ))}
      {!isReadOnly && <AddAttachmentButton source="file" others={attachments} onAdd={add.mutate} />}
    </Section>
  );
}
