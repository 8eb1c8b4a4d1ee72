import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { fullScreens, tabbedScreens, type PhoneParamList } from '@/navigation/phoneRoutes';

import { ACCOUNT_SESSION, createTestApp, type TestApp } from './render';

const Stack = createNativeStackNavigator();
const SCREENS = { ...tabbedScreens, ...fullScreens } as unknown as Record<string, ComponentType>;

/** Renders one route of a signed-in phone, from which the test can navigate to any other. */
export async function renderPhoneScreen<Name extends keyof PhoneParamList>(
  name: Name,
  params: PhoneParamList[Name],
  testApp?: TestApp,
) {
  const app = testApp ?? (await createTestApp(ACCOUNT_SESSION));
  app.render(
    <NavigationContainer initialState={{ routes: [{ name, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([routeName, component]) => (
          <Stack.Screen key={routeName} name={routeName} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return app;
}
