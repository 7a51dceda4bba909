import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopy } from '../../hooks/useCopy';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { size, space, themedStyles, type Tone } from '../../theme';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

interface CopyRowProps {
  label: string;
  value: string;
  mono?: boolean;
  /** A few words of caution beside the label. */
  caution?: { text: string; tone: Tone };
  /** Shows the value in another way than as one line of text. */
  children?: ReactNode;
}

/** A labelled value. A tap anywhere on the row copies it. */
export function CopyRow({ label, value, mono, caution, children }: CopyRowProps): ReactNode {
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Tappable
      aria-label={[strings.copy(label), value, caution?.text].filter(Boolean).join(', ')}
      onPress={() => copy(label, value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="caption" tone={caution?.tone ?? 'textQuiet'}>
          {caution ? `${label} · ${caution.text}` : label}
        </Text>
        {children ?? <Text mono={mono}>{value}</Text>}
      </View>
      <Icon icon={icons.copy} tone="outline" size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
}));
