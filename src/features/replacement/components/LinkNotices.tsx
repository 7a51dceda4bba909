import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TYPE_NOUNS } from '@/features/documents';
import { findOpenRenewal, setPlanStatus } from '@/features/plans';
import { useWrite } from '@/lib/queries';
import { Notice, Row, showToast, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useRenewalFacts } from '../hooks/useRenewalFacts';
import { undoHandover } from '../services/handoverStorage';
import { strings } from '../strings';
import type { Handover } from '../types';
import { identify } from '../utils/identify';

/** For whoever added the new document first: the open plan would go on reminding them. */
function FinishPlanButton({ documentId }: { documentId: string }): ReactNode {
  const plan = findOpenRenewal(useRenewalFacts().data?.plans ?? [], documentId);
  const finish = useWrite((services, id: string) => setPlanStatus(services, id, 'done'), {
    onSuccess: () => showToast(strings.planFinished),
  });
  return plan && <TextButton label={strings.finishPlan} onPress={() => finish.mutate(plan.id)} />;
}

export function LinkToNewer({ handover }: { handover: Handover }): ReactNode {
  const { newer } = handover;
  const undo = useWrite(undoHandover);
  return (
    <Notice
      icon={icons.renew}
      title={strings.replacedTitle(TYPE_NOUNS[newer.type])}
      message={strings.replacedMessage}
    >
      <TextButton label={strings.openNew} onPress={() => router.push(`/document/${newer.id}`)} />
      <TextButton label={strings.undo} tone="textQuiet" onPress={() => undo.mutate(handover)} />
    </Notice>
  );
}

/** A quiet row, as it stays for the life of the new document. Undo is on the older one. */
export function LinkToOlder({ handover }: { handover: Handover }): ReactNode {
  const { older } = handover;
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
