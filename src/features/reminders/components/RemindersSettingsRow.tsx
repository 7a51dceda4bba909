import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useReminderProblems } from '../hooks/useReminderProblems';
import { problemWords, strings } from '../strings';

export function RemindersSettingsRow(): ReactNode {
  const problem = useReminderProblems().at(0);
  return (
    <Row
      icon={icons.bell}
      title={strings.title}
      value={problem ? problemWords[problem].status : strings.on}
      onPress={() => router.push('/reminders')}
    />
  );
}
