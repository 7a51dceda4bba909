import type { ReactNode } from 'react';

import { toIsoDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { DateField } from '@/shared/components';

import { strings } from '../strings';
import { usePlanField } from './usePlanField';
import { firstReminderDate, reminderOn } from '../utils/reminderDates';

export function DateFields(): ReactNode {
  const target = usePlanField('targetDate');
  const reminder = usePlanField('remindAt');
  const firstDate = firstReminderDate(useServices().clock.now());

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
        value={reminder.value && toIsoDate(new Date(reminder.value))}
        minDate={firstDate}
        startAt={firstDate}
        onChange={(date) => reminder.onChange(reminderOn(date))}
        onClear={() => reminder.onChange(null)}
      />
    </>
  );
}
