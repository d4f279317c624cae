import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { BOX, TYPE, useColors } from '@/components/theme';

function tab(title: string, icon: IconName): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} />,
  };
}

export function AppTabs(): ReactElement {
  const colors = useColors();
  return (
    <Tabs
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenListeners={{ blur: () => Keyboard.dismiss() }}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.ground },
        tabBarActiveTintColor: colors.accent,
        tabBarActiveBackgroundColor: colors.tint,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'beside-icon',
        tabBarLabelStyle: { ...TYPE.strong, fontSize: 15 },
        tabBarStyle: {
          backgroundColor: colors.paper,
          borderTopColor: colors.border,
          borderTopWidth: BOX.borderWidth,
        },
      }}
    >
      <Tabs.Screen name="(jobs)" options={tab('Jobs', 'jobs')} />
      <Tabs.Screen name="settings" options={tab('Settings', 'settings')} />
    </Tabs>
  );
}
