import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { BannerHeightContext } from '@/components/tablet/useTabletScale';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import type { TabletScreen } from '@/domain/tablet/selectActiveScreen';
import { useServices } from '@/hooks/useServices';
import { isCallActiveAtom } from '@/stores/call';
import { activeMeetingAtom } from '@/stores/meetings';

import { HelpBanner } from './help/HelpBanner';
import { NoticePage } from './NoticePage';
import { ReminderBanner } from './reminder/ReminderBanner';

/** Without a navigator, the system does not tell a screen reader that the screen has changed. */
const SCREEN_NAMES: Record<TabletScreen, string> = {
  helpCountdown: 'Help countdown',
  call: 'Video call',
  help: 'Help request',
  meeting: 'Meeting',
  reminder: 'Reminder',
  timer: 'Timer',
  checkIn: 'Check-in',
  newMessage: 'New message',
  callFamily: 'Call family',
  photos: 'Photos',
  companion: 'Sunny',
  music: 'Music',
  classes: 'Classes',
  recentMessages: 'Messages',
  setupChecklist: 'Caregiver setup',
  // Speech at night could wake the recipient.
  night: '',
  slideshow: 'Slideshow',
  home: 'Home',
};

const ERROR_PAGE = (
  <NoticePage
    icon={Hourglass}
    iconColor="purple"
    title="One moment"
    message="You don't need to do anything."
  />
);

interface ScreenFrameProps {
  screen: TabletScreen;
  children: ReactNode;
}

/** What every tablet screen shares: banners, error recovery and a screen reader announcement. */
export function ScreenFrame({ screen, children }: ScreenFrameProps): ReactElement {
  const { crashReporter } = useServices();
  const [bannerHeight, setBannerHeight] = useState(0);
  const isCallActive = useAtomValue(isCallActiveAtom);
  const isMeetingActive = useAtomValue(activeMeetingAtom) !== null;
  const isConversationShown = screen === 'call' || screen === 'meeting';
  useScreenReaderAnnouncement(SCREEN_NAMES[screen]);

  return (
    <>
      <View testID="banners" onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
        <HelpBanner />
        {(isConversationShown || isCallActive || isMeetingActive) && (
          <ReminderBanner isHidden={!isConversationShown} />
        )}
      </View>
      <BannerHeightContext value={bannerHeight}>
        <ErrorBoundary key={screen} onError={crashReporter.reportError} fallback={ERROR_PAGE}>
          {children}
        </ErrorBoundary>
      </BannerHeightContext>
    </>
  );
}
