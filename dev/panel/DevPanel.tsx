import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePhoneChange } from '@/lib/queries';
import { Button, Header, IconButton, Notice, Section, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, space, themedStyles } from '@/shared/theme';

import type { DevSection } from './devSection';

interface DevPanelProps {
  sections: DevSection[];
  children: ReactNode;
}

/** Goes around the app in the dev entries: a tab at the screen's edge opens it. */
export function DevPanel({ sections, children }: DevPanelProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const action = usePhoneChange(
    async (services, run: DevSection['actions'][string]) => run(services),
    {
      onSuccess: (result) => setIsOpen(typeof result === 'string'),
    },
  );

  return (
    <View style={styles.fill}>
      {children}
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text tone="page" centered style={styles.tabText}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      {isOpen && (
        <SafeAreaView testID="dev-panel" style={[StyleSheet.absoluteFill, styles.panel]}>
          <Header
            title="Dev panel"
            onBack={null}
            action={
              <IconButton icon={icons.close} label="Close" onPress={() => setIsOpen(false)} />
            }
          />
          <ScrollView key={action.submittedAt} contentContainerStyle={styles.sections}>
            {action.error && <Notice tone="expired" message={action.error.message} />}
            {typeof action.data === 'string' && <Notice message={action.data} />}
            {sections.map(({ title, actions }) => (
              <Section key={title} label={title}>
                <View style={styles.buttons}>
                  {Object.entries(actions).map(([label, run]) => (
                    <Button
                      key={label}
                      label={label}
                      variant="outline"
                      onPress={() => action.mutate(run)}
                    />
                  ))}
                </View>
              </Section>
            ))}
          </ScrollView>
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    paddingVertical: space.sm,
    borderTopLeftRadius: space.sm,
    borderBottomLeftRadius: space.sm,
    backgroundColor: colors.planned,
  },
  tabText: { fontSize: 10, lineHeight: 11 },
  panel: { backgroundColor: colors.card },
  sections: { gap: space.lg, padding: size.gutter },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
