import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, toIsoDate } from '@/lib/dates';
import { Seal, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { useObstacle } from '../hooks/useObstacle';
import { strings } from '../strings';
import type { Reminder } from '../types';
import { ObstacleNotice } from './ObstacleNotice';

/** All set, or what keeps reminders from arriving. */
export function Health({ next }: { next: Reminder | undefined }): ReactNode {
  const obstacle = useObstacle();
  if (obstacle) return <ObstacleNotice obstacle={obstacle} />;

  return (
    <View style={styles.health}>
      <View style={styles.words}>
        <Text role="heading" variant={next ? 'figure' : 'heading'}>
          {next ? strings.allSet : strings.nothingComing}
        </Text>
        <Text variant="label" tone="textSecondary">
          {next ? strings.nextOn(formatDate(toIsoDate(next.at))) : strings.nothingComingMessage}
        </Text>
      </View>
      <Seal
        tone={next ? 'valid' : 'outline'}
        size={88}
        top={strings.title}
        bottom={next && strings.on}
        icon={icons.bell}
        tilt={-6}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  health: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
