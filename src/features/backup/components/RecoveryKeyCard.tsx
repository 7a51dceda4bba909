import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type StoredQuery, useStored } from '@/lib/queries';
import { Loaded, Section, Text, TextButton } from '@/shared/components';
import { useCopy } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles } from '@/shared/theme';

import { loadRecoveryKey } from '../services/recoveryKeyStorage';
import { strings } from '../strings';

const GROUPS_PER_LINE = 4;

const recoveryKeyQuery: StoredQuery<string> = { key: ['recoveryKey'], load: loadRecoveryKey };

function Card({ recoveryKey }: { recoveryKey: string }): ReactNode {
  const styles = useStyles();
  const copy = useCopy();
  const groups = recoveryKey.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];

  return (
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
  );
}

export function RecoveryKeyCard({ label }: { label?: string }): ReactNode {
  const recoveryKey = useStored(recoveryKeyQuery);
  return (
    <Section label={label} note={strings.keyNote} spaced>
      <Loaded query={recoveryKey}>{(key) => <Card recoveryKey={key} />}</Loaded>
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
