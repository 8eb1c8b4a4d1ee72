import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { PhoneTabBar } from '@/components/PhoneTabBar';
import { COLORS } from '@/config/tokens';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';
import { useUploadQueueRuntime } from '@/hooks/media/useUploadQueueRuntime';
import { useOutboxDelivery } from '@/hooks/messages/useOutboxDelivery';
import { useServerConnection } from '@/hooks/useServerConnection';
import { DisplayNameGate } from '@/screens/onboarding/DisplayNameGate';
import { HelpAlertOverlay } from '@/screens/phone/alerts/HelpAlertOverlay';
import { PhoneCallHost } from '@/screens/phone/calls/PhoneCallHost';

import { fullScreens, tabbedScreens } from './phoneRoutes';

const screenOptions = { headerShown: false };
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };

const tabStack = { screenOptions, screens: tabbedScreens };

const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: (props: BottomTabBarProps) => <PhoneTabBar {...props} />,
  screens: {
    Tablets: createNativeStackNavigator({ ...tabStack, initialRouteName: 'TabletList' }),
    Alerts: createNativeStackNavigator({ ...tabStack, initialRouteName: 'AlertList' }),
    Account: createNativeStackNavigator({ ...tabStack, initialRouteName: 'AccountOverview' }),
  },
}).with(function BadgedTabs({ Navigator }) {
  const openAlertCount = useOpenAlertCount();
  return (
    <Navigator
      screenOptions={({ route }) => ({
        tabBarBadge: route.name === 'Alerts' && openAlertCount > 0 ? openAlertCount : undefined,
      })}
    />
  );
});

const RootStack = createNativeStackNavigator({
  screenOptions,
  screens: { Tabs, ...fullScreens },
  layout: ({ children }) => (
    <>
      {children}
      <HelpAlertOverlay />
      <PhoneCallHost />
    </>
  ),
});

const Navigation = createStaticNavigation(RootStack);

export function PhoneRoot(): ReactNode {
  useServerConnection();
  useOutboxDelivery();
  useUploadQueueRuntime();

  return (
    <DisplayNameGate>
      <StatusBar style="dark" />
      <Navigation theme={theme} />
    </DisplayNameGate>
  );
}
