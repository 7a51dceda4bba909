import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable, Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import { PAPERS } from '../face/papers';
import { strings } from '../strings';
import type { PaperName } from '../types';

interface PaperPickerProps {
  value: PaperName;
  onChange(paper: PaperName): void;
}

export function PaperPicker({ value, onChange }: PaperPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={strings.paper} style={styles.papers}>
      {(Object.keys(PAPERS) as PaperName[]).map((name) => {
        const { ground, edge, threads } = PAPERS[name];
        const isChosen = name === value;
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(name)}
            style={[styles.paper, isChosen && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: ground, borderColor: edge }]}>
              <View style={[styles.thread, { borderColor: threads[0] }]} />
            </View>
            <Text variant="caption" strong tone={isChosen ? 'text' : 'textQuiet'}>
              {strings.papers[name]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  papers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  paper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.sm,
    paddingRight: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.text },
  swatch: { padding: 5, borderRadius: radius.round, borderWidth: 1 },
  thread: { width: 14, height: 14, borderRadius: radius.round, borderWidth: 1.5 },
}));
