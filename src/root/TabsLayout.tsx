import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, space, themedStyles } from '@/shared/theme';

import { strings } from './strings';

const TABS = [
  { name: 'index', label: strings.tabs.wallet, icon: icons.wallet },
  { name: 'plans', label: strings.tabs.plans, icon: icons.checklist },
  { name: 'visits', label: strings.tabs.visits, icon: icons.stamp },
  { name: 'settings', label: strings.tabs.settings, icon: icons.sliders },
];

// iOS has no trait for a tab or a list of tabs: VoiceOver knows a tab by the bar around it.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={BAR_ROLE} collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isActive = state.routes[state.index].name === name;
          const tone = isActive ? 'text' : 'textQuiet';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View collapsable={false} style={[styles.icon, isActive && styles.activeIcon]}>
                <Icon icon={icon} tone={tone} />
              </View>
              <Text variant="caption" tone={tone} strong={isActive} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  tabs: { width: '100%', maxWidth: size.column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  icon: { paddingHorizontal: space.md, paddingVertical: 3, borderRadius: 14 },
  activeIcon: { backgroundColor: colors.well },
}));
