import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section, Text, TextButton } from '@/shared/components';
import { useCopy } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';

const GROUPS_PER_LINE = 4;

export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }): ReactNode {
  const styles = useStyles();
  const copy = useCopy();
  const groups = recoveryKey.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];

  return (
    <Section label={strings.recoveryKey} note={strings.keyNote} spaced>
      <View style={styles.card}>
        <Text variant="heading" mono centered style={styles.key}>
          {lines.map((line) => line.join(' ')).join('\n')}
        </Text>
        <TextButton
          icon={icons.copy}
          label={strings.copyKey}
          onPress={() => copy(strings.recoveryKey, recoveryKey)}
        />
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: 20,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  key: { lineHeight: 34 },
}));
