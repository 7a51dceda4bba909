import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { icons } from '../../icons';
import { strings } from '../../strings';
import { size, space } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

interface HeaderProps {
  title: string;
  /** Null where there is no way back. */
  onBack: (() => void) | null;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon={icons.back} label={strings.back} onPress={onBack} />}
      </View>
      {title !== '' && (
        <Text role="heading" strong centered numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
  },
  side: { minWidth: size.header, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
