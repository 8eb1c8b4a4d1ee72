import type { NavigationProp } from '@react-navigation/native';

type OnboardingParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
};

export type OnboardingNavigation = NavigationProp<OnboardingParamList>;
