import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TYPE_NOUNS } from '@/features/documents';
import { findOpenRenewal, setPlanStatus } from '@/features/plans';
import { useWrite } from '@/lib/queries';
import { Notice, Row, showToast, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useRenewalFacts } from '../hooks/useRenewalFacts';
import { undoReplacement } from '../services/replacementStorage';
import { strings } from '../strings';
import type { Replacement } from '../types';
import { identify } from '../utils/identify';

/** For whoever added the new document first: the open plan would go on reminding them. */
function FinishPlanButton({ documentId }: { documentId: string }): ReactNode {
  const plan = findOpenRenewal(useRenewalFacts().data?.plans ?? [], documentId);
  const finish = useWrite((services, id: string) => setPlanStatus(services, id, 'done'), {
    onSuccess: () => showToast(strings.planFinished),
  });
  return plan && <TextButton label={strings.finishPlan} onPress={() => finish.mutate(plan.id)} />;
}

export function LinkToNewer({ replacement }: { replacement: Replacement }): ReactNode {
  const { newer } = replacement;
  const undo = useWrite(undoReplacement);
  return (
    <Notice
      icon={icons.renew}
      title={strings.replacedTitle(TYPE_NOUNS[newer.type])}
      message={strings.replacedMessage}
    >
      <TextButton label={strings.openNew} onPress={() => router.push(`/document/${newer.id}`)} />
      <TextButton label={strings.undo} tone="textQuiet" onPress={() => undo.mutate(replacement)} />
    </Notice>
  );
}

/** A quiet row, as it stays for the life of the new document. Undo is on the older one. */
export function LinkToOlder({ replacement }: { replacement: Replacement }): ReactNode {
  const { older } = replacement;
  return (
    <View>
      <Row
        icon={icons.renew}
        title={strings.replacesTitle(TYPE_NOUNS[older.type])}
        subtitle={identify(older)}
        onPress={() => router.push(`/document/${older.id}`)}
      />
      <FinishPlanButton documentId={older.id} />
    </View>
  );
}
