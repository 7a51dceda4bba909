import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProfileSwitcher, useSelectedProfile } from '@/features/profiles';
import { Chip, ChipStrip, EmptyState, Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size } from '@/shared/theme';

import { strings } from '../strings';
import type { FullPlan, PlanStatus } from '../types';
import { PlanCard } from './PlanCard';
import { soonestFirst } from '../utils/planStatus';

const STATUSES: PlanStatus[] = ['open', 'done', 'archived'];

interface PlanListProps {
  plans: FullPlan[];
  status: PlanStatus;
  onStatusChange(status: PlanStatus): void;
}

export function PlanList({ plans, status, onStatusChange }: PlanListProps): ReactNode {
  const profile = useSelectedProfile();
  const matching = plans.filter(
    (plan) => plan.status === status && (!profile || plan.profileId === profile.id),
  );
  const shown =
    status === 'open'
      ? matching.sort((one, other) => soonestFirst(one.targetDate, other.targetDate))
      : matching.reverse();

  return (
    <>
      <ProfileSwitcher />
      <ChipStrip>
        {STATUSES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={strings.statuses[option]}
            isSelected={option === status}
            onPress={() => onStatusChange(option)}
          />
        ))}
      </ChipStrip>
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        // Holding a row in place would hide a new plan above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            art={<Seal tone="outline" size={96} icon={icons.checklist} />}
            title={strings.noneTitles[status]}
            message={strings.noneMessages[status]}
          />
        }
        renderItem={({ item }) => <PlanCard plan={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: size.gutter, paddingBottom: size.gutter },
});
