import { type ReactNode, useState } from 'react';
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
  /** What is copied, where that is not what is shown. The toast then says it. */
  copiedAs?: string;
  mono?: boolean;
  /** A few words of caution beside the label. */
  caution?: { text: string; tone: Tone };
  /** Shows the value in another way than as one line of text. */
  children?: ReactNode;
}

/** A labelled value. A tap anywhere on the row copies it, and a tick keeps the user's place. */
export function CopyRow({
  label,
  value,
  copiedAs = value,
  mono,
  caution,
  children,
}: CopyRowProps): ReactNode {
  const styles = useStyles();
  const copy = useCopy();
  const [copied, setCopied] = useState<string>();
  const isEmpty = value.trim() === '';
  const wasCopied = copied === copiedAs;

  function copyValue(): void {
    copy(copiedAs === value ? label : copiedAs, copiedAs);
    setCopied(copiedAs);
  }

  const words = (
    <View style={styles.words}>
      <Text variant="caption" tone={caution?.tone ?? 'textQuiet'}>
        {caution ? `${label} · ${caution.text}` : label}
      </Text>
      {isEmpty ? (
        <Text tone="textQuiet">{strings.notSet}</Text>
      ) : (
        (children ?? <Text mono={mono}>{value}</Text>)
      )}
    </View>
  );

  if (isEmpty) return <View style={styles.row}>{words}</View>;
  return (
    <Tappable
      aria-label={[strings.copy(label), value, caution?.text].filter(Boolean).join(', ')}
      onPress={copyValue}
      style={styles.row}
    >
      {words}
      <Icon
        icon={wasCopied ? icons.check : icons.copy}
        tone={wasCopied ? 'valid' : 'outline'}
        size={18}
      />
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
