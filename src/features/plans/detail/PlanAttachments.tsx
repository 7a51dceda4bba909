import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { confirm } from '@/shared/components';

import { AttachmentsSection } from '../components/AttachmentsSection';
import { addAttachment, removeAttachment } from '../services/planStorage';
import { strings } from '../strings';
import type { Attachment, FullPlan } from '../types';

/** A saved plan's attachments. Each change is stored at once. */
export function PlanAttachments({ plan }: { plan: FullPlan }): ReactNode {
  const add = useWrite((services, added: Attachment) => addAttachment(services, plan.id, added));
  const remove = useWrite(removeAttachment);

  async function askAndRemove({ id, name }: Attachment): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.removeTitle,
      message: strings.removeMessage(name),
      confirmLabel: strings.remove,
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(id);
  }

  return (
    <AttachmentsSection
      attachments={plan.attachments}
      onAdd={plan.isReadOnly ? null : add.mutate}
      onRemove={askAndRemove}
    />
  );
}
