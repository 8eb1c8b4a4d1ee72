import type { ReactNode } from 'react';

export function OnboardingNavigator(): ReactNode {
  return null;
}
