import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: { Welcome: WelcomeScreen, SignIn: SignInScreen, SignInCode: SignInCodeScreen },
  }),
);

export function OnboardingNavigator(): ReactElement {
  return (
    <>
      <StatusBar style="dark" />
      <Navigation />
    </>
  );
}
