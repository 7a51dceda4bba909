import { confirm } from '@/shared/components';

import { strings } from '../strings';
import type { Attachment } from '../types';

/** `ownerName` names the plan or the document, for the middle of a sentence. */
export function confirmRemoval({ name }: Attachment, ownerName: string): Promise<boolean> {
  return confirm({
    title: strings.removeTitle(ownerName),
    message: strings.removeMessage(name),
    confirmLabel: strings.remove,
    isDestructive: true,
  });
}
