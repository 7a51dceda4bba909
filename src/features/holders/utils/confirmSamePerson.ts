import type { Sql } from '@/lib/database';
import type { Named } from '@/lib/people';
import { confirm } from '@/shared/components';

import { haveDifferentLimits } from '../services/mergeRules';
import { strings } from '../strings';
import { holderName } from './holderNames';

type NamedHolder = Named & { id: string };

export async function confirmSamePerson(
  sql: Sql,
  one: NamedHolder,
  other: NamedHolder,
): Promise<boolean> {
  const losesALimit = await haveDifferentLimits(sql, one.id, other.id);
  return confirm({
    title: strings.mergeTitle(holderName(one), holderName(other)),
    message: losesALimit
      ? `${strings.mergeMessage} ${strings.stricterLimit}`
      : strings.mergeMessage,
    confirmLabel: strings.mergeConfirm,
  });
}
