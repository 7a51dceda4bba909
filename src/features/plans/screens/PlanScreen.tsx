import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { documentNoun, documentRow, useDocument } from '@/features/documents';
import { ReadOnlyNotice } from '@/features/subscription';
import { Button, Row, Screen, Section, Text, TextButton } from '@/shared/components';

import { RoutePlan } from '../components/RoutePlan';
import { Checklist } from '../detail/Checklist';
import { FinishButton } from '../detail/FinishButton';
import { NeededSoonerNotice } from '../detail/NeededSoonerNotice';
import { PlanActions } from '../detail/PlanActions';
import { PlanAttachments } from '../detail/PlanAttachments';
import { PlanHero } from '../detail/PlanHero';
import { strings } from '../strings';
import type { FullPlan } from '../types';

function PlanDetail({ plan }: { plan: FullPlan }): ReactNode {
  const document = useDocument(plan.documentId);
  const toReplace = document?.replacedById || plan.outcome === 'renewedInPlace' ? null : document;

  function askForNewDocument(): void {
    if (toReplace) router.navigate(`/document/${toReplace.id}/renewed`);
  }

  function footer(): ReactNode {
    if (plan.isReadOnly) return null;
    if (plan.status === 'open') return <FinishButton plan={plan} onFinished={askForNewDocument} />;
    if (plan.status === 'archived' || !toReplace) return null;
    return <Button label={strings.addNew(documentNoun(toReplace))} onPress={askForNewDocument} />;
  }

  const edit = (
    <TextButton label={strings.edit} onPress={() => router.navigate(`/plan/${plan.id}/edit`)} />
  );

  return (
    <Screen
      title={plan.isAfterLoss ? strings.afterLoss : strings.kindTitles[plan.kind]}
      action={!plan.isReadOnly && edit}
      footer={footer()}
    >
      <PlanHero plan={plan} />
      {plan.isReadOnly && <ReadOnlyNotice message={strings.readOnlyMessage} />}
      <NeededSoonerNotice plan={plan} />
      <Checklist plan={plan} />
      {plan.notes !== '' && (
        <Section label={strings.fields.notes} spaced>
          <Text selectable>{plan.notes}</Text>
        </Section>
      )}
      <PlanAttachments plan={plan} />
      {document && (
        <Section label={strings.fields.documentId}>
          <Row
            {...documentRow(document)}
            onPress={() => router.navigate(`/document/${document.id}`)}
          />
        </Section>
      )}
      <PlanActions plan={plan} />
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  return <RoutePlan>{(plan) => <PlanDetail plan={plan} />}</RoutePlan>;
}
