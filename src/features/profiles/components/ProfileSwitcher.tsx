import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton, Tappable, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, space, themedStyles } from '@/shared/theme';

import {
  selectProfile,
  useCurrentProfile,
  useProfiles,
  useSelectedProfile,
} from '../hooks/useProfiles';
import { strings } from '../strings';

/** Runs from edge to edge. `onePerson` leaves out "All". */
export function ProfileSwitcher({ onePerson }: { onePerson?: boolean }): ReactNode {
  const styles = useStyles();
  const profiles = useProfiles();
  const selected = useSelectedProfile();
  const current = useCurrentProfile();

  const choices = onePerson ? profiles : [{ id: null, name: strings.all }, ...profiles];
  const activeId = onePerson ? current.id : (selected?.id ?? null);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.choices}
    >
      {choices.map(({ id, name }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === activeId}
          onPress={() => selectProfile(id)}
          style={styles.choice}
        >
          <View style={[styles.rule, id === activeId && styles.activeRule]}>
            <Text
              strong={id === activeId}
              tone={id === activeId ? 'text' : 'textQuiet'}
              numberOfLines={1}
            >
              {name}
            </Text>
          </View>
        </Tappable>
      ))}
      <IconButton
        icon={icons.person}
        label={strings.manage}
        tone="textQuiet"
        size={18}
        onPress={() => router.navigate('/profiles')}
      />
    </ScrollView>
  );
}

const CHOICE_PADDING = 12;

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  choices: { paddingHorizontal: size.gutter - CHOICE_PADDING },
  choice: { maxWidth: 200, justifyContent: 'center', paddingHorizontal: CHOICE_PADDING },
  rule: { paddingVertical: space.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  activeRule: { borderBottomColor: colors.text },
}));
