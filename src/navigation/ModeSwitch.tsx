import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { useClockTicker } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { OnboardingNavigator } from '@/screens/onboarding/OnboardingNavigator';
import { PairingScreen } from '@/screens/tablet/pairing/PairingScreen';
import { isTabletModeAtom, sessionAtom } from '@/stores/session';

import { PhoneRoot } from './PhoneRoot';
import { TabletRoot } from './TabletRoot';

export function ModeSwitch(): ReactNode {
  const session = useAtomValue(sessionAtom);
  const isTabletMode = useAtomValue(isTabletModeAtom);
  const { device, crashReporter } = useServices();
  const isTablet = session ? session.kind === 'device' : isTabletMode;
  useClockTicker();

  useEffect(() => {
    device.setFullScreen(isTablet).catch(crashReporter.reportError);
  }, [isTablet, device, crashReporter]);

  if (session?.kind === 'account') return <PhoneRoot />;
  if (session?.kind === 'device') return <TabletRoot />;
  return isTabletMode ? <PairingScreen /> : <OnboardingNavigator />;
}
