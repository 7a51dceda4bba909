import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useObstacle } from '../hooks/useObstacle';
import { strings } from '../strings';

export function RemindersSettingsRow(): ReactNode {
  const obstacle = useObstacle();
  return (
    <Row
      icon={icons.bell}
      title={strings.title}
      value={obstacle ? strings.obstacles[obstacle].status : strings.on}
      onPress={() => router.push('/reminders')}
    />
  );
}
