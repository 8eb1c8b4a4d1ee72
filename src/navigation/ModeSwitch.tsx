import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useClockTicker } from '@/hooks/useClock';
import { OnboardingNavigator } from '@/screens/onboarding/OnboardingNavigator';
import { PairingScreen } from '@/screens/tablet/pairing/PairingScreen';
import { isTabletModeAtom, sessionAtom } from '@/stores/session';

import { PhoneRoot } from './PhoneRoot';
import { TabletRoot } from './TabletRoot';

export function ModeSwitch(): ReactNode {
  const session = useAtomValue(sessionAtom);
  const isTabletMode = useAtomValue(isTabletModeAtom);
  useClockTicker();

  if (session?.kind === 'account') return <PhoneRoot />;
  if (session?.kind === 'device') return <TabletRoot />;
  return isTabletMode ? <PairingScreen /> : <OnboardingNavigator />;
}
