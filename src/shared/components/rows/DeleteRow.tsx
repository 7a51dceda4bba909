import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import type { Services } from '@/lib/services';

import { Row } from './Row';
import { icons } from '../../icons';
import { confirm } from '../overlays/confirm';

interface DeleteRowProps {
  /** On the row, and on the button that confirms it. */
  label: string;
  question: string;
  consequences: string;
  remove(services: Services): Promise<unknown>;
  onRemoved?(): void;
}

/** Asks, then deletes. */
export function DeleteRow({
  label,
  question,
  consequences,
  remove,
  onRemoved,
}: DeleteRowProps): ReactNode {
  const removing = useWrite(remove, { onSuccess: () => onRemoved?.() });

  async function ask(): Promise<void> {
    const isConfirmed = await confirm({
      title: question,
      message: consequences,
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) removing.mutate();
  }

  return <Row icon={icons.trash} title={label} tone="expired" trailing={null} onPress={ask} />;
}
