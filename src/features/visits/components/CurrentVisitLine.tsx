import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWrite } from '@/lib/queries';
import { Badge, showToast, TextButton } from '@/shared/components';

import { DIRECTION_ICONS } from '../icons';
import { leaveToday } from '../services/visitStorage';
import { markFreshStamp } from '../stamps/FreshInk';
import { strings } from '../strings';
import type { Visit } from '../types';

export function CurrentVisitLine({ visit }: { visit: Visit }): ReactNode {
  const leave = useWrite(leaveToday, {
    onSuccess({ id }) {
      markFreshStamp(id);
      showToast(strings.exitLogged);
    },
  });
  return (
    <View style={styles.line}>
      <Badge label={strings.hereNow} tone="valid" />
      <TextButton
        label={strings.leftToday}
        icon={DIRECTION_ICONS.exit}
        disabled={leave.isPending}
        onPress={() => leave.mutate(visit.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
