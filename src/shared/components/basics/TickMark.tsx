import type { ReactNode } from 'react';
import { View } from 'react-native';

import { icons } from '@/shared/icons';
import { radius, themedStyles } from '@/shared/theme';

import { Icon } from './Icon';

export const TICK_SIZE = 24;

export function TickMark({ isDone }: { isDone: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isDone && styles.done]}>
      {isDone && <Icon icon={icons.check} tone="page" size={17} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  done: { borderColor: colors.text, backgroundColor: colors.text },
}));
