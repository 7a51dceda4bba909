import type { ReactNode } from 'react';

import { confirmRemoval } from '@/features/attachments';
import type { Attachment } from '@/features/attachments/headless';
import { useWrite } from '@/lib/queries';

import { AttachmentsSection } from '../components/AttachmentsSection';
import { addAttachment, removeAttachment } from '../services/planStorage';
import type { FullPlan } from '../types';

/** A saved plan's attachments. Each change is stored at once. */
export function PlanAttachments({ plan }: { plan: FullPlan }): ReactNode {
  const add = useWrite((services, added: Attachment) => addAttachment(services, plan.id, added));
  const remove = useWrite(removeAttachment);

  async function askAndRemove(attachment: Attachment): Promise<void> {
    if (await confirmRemoval(attachment, `“${plan.title}”`)) remove.mutate(attachment.id);
  }

  return (
    <AttachmentsSection
      attachments={plan.attachments}
      onAdd={plan.isReadOnly ? null : add.mutate}
      onRemove={askAndRemove}
    />
  );
}
