import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { KeyboardToolbar } from '@/ui/fields/keyboard-toolbar';
import { TabBar, TabBarItem } from '@/ui/layout/tab-bar';

import { TABS } from './tabs';

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const selectedRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    // A stack returns to its first screen when its own tab emits tabPress.
    if (routeName === selectedRoute?.name) {
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    } else navigation.navigate(routeName);
  }

  return (
    <TabBar>
      {Object.values(TABS).map(({ routeName, title, icon }) => (
        <TabBarItem
          key={routeName}
          title={title}
          icon={icon}
          isSelected={routeName === selectedRoute?.name}
          onPress={() => selectTab(routeName)}
        />
      ))}
    </TabBar>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
        {Object.values(TABS).map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <KeyboardToolbar />
    </>
  );
}
