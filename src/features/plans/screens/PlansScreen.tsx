import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDocuments } from '@/features/documents';
import { openPaywall } from '@/features/subscription';
import { Button, EmptyState, FloatingButton, Loaded, TabScreen } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size } from '@/shared/theme';

import { ChecklistArt } from '../components/ChecklistArt';
import { PlanList } from '../components/PlanList';
import { useHasRoomForStandalone, usePlans } from '../hooks/usePlans';
import { strings } from '../strings';
import type { PlanStatus } from '../types';

function NoPlans({ onAdd }: { onAdd(): void }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState art={<ChecklistArt />} title={strings.emptyTitle} message={strings.emptyMessage}>
        <Button label={strings.newPlan} icon={icons.plus} onPress={onAdd} />
      </EmptyState>
    </ScrollView>
  );
}

export function PlansScreen(): ReactNode {
  const query = usePlans();
  const hasDocuments = useDocuments().length > 0;
  const hasRoomForStandalone = useHasRoomForStandalone();
  const [status, setStatus] = useState<PlanStatus>('open');

  function add(): void {
    if (!hasDocuments && !hasRoomForStandalone) return openPaywall('standalonePlans');
    // The new plan will be among the open ones.
    setStatus('open');
    router.navigate('/plan/new');
  }

  return (
    <TabScreen title={strings.title}>
      <Loaded query={query}>
        {(plans) =>
          plans.length === 0 ? (
            <NoPlans onAdd={add} />
          ) : (
            <>
              <PlanList plans={plans} status={status} onStatusChange={setStatus} />
              <FloatingButton label={strings.newPlan} onPress={add} />
            </>
          )
        }
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: size.gutter },
});
