import type { ReactNode } from 'react';

import { firstReminderDay } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { DateField } from '@/shared/components';

import { strings } from '../strings';
import { usePlanField } from './usePlanField';

export function DateFields(): ReactNode {
  const target = usePlanField('targetDate');
  const reminder = usePlanField('remindAt');
  const firstDate = firstReminderDay(useServices().clock.now());

  return (
    <>
      <DateField
        label={strings.fields.targetDate}
        {...target}
        onClear={() => target.onChange(null)}
      />
      <DateField
        label={strings.fields.remindAt}
        hint={strings.reminderHint}
        {...reminder}
        minDate={firstDate}
        startAt={firstDate}
        onClear={() => reminder.onChange(null)}
      />
    </>
  );
}
