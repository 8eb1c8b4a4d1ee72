import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useLayoutEffect, type ComponentType, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

import type { TabletScreen } from '@/domain/tablet/selectActiveScreen';
import { useTabletRuntime } from '@/hooks/useTabletRuntime';
import { CallFamilyScreen } from '@/screens/tablet/calls/CallFamilyScreen';
import { TabletCallScreen } from '@/screens/tablet/calls/TabletCallScreen';
import { CheckInScreen } from '@/screens/tablet/checkIn/CheckInScreen';
import { SetupChecklistScreen } from '@/screens/tablet/checklist/SetupChecklistScreen';
import { ClassesScreen } from '@/screens/tablet/classes/ClassesScreen';
import { CompanionScreen } from '@/screens/tablet/companion/CompanionScreen';
import { HelpCountdownScreen } from '@/screens/tablet/help/HelpCountdownScreen';
import { HelpScreen } from '@/screens/tablet/help/HelpScreen';
import { RecipientHomeScreen } from '@/screens/tablet/home/RecipientHomeScreen';
import { MeetingScreen } from '@/screens/tablet/meeting/MeetingScreen';
import { NewMessageScreen } from '@/screens/tablet/messages/NewMessageScreen';
import { RecentMessagesScreen } from '@/screens/tablet/messages/RecentMessagesScreen';
import { MusicPlayerScreen } from '@/screens/tablet/music/MusicPlayerScreen';
import { NightScreen } from '@/screens/tablet/night/NightScreen';
import { PhotoViewerScreen } from '@/screens/tablet/photos/PhotoViewerScreen';
import { ReminderOverlay } from '@/screens/tablet/reminder/ReminderOverlay';
import { SlideshowScreen } from '@/screens/tablet/slideshow/SlideshowScreen';
import { TapBlocker } from '@/screens/tablet/TapBlocker';
import { TimerScreen } from '@/screens/tablet/timer/TimerScreen';
import { activeScreenAtom } from '@/stores/activeScreen';
import { recordActivityAtom, recordDismissalAtom, recordTouchAtom } from '@/stores/activity';
import { tabletProfileAtom } from '@/stores/tablet';
import { ScreenFrame } from '@/screens/tablet/ScreenFrame';

const SCREEN_COMPONENTS: Record<TabletScreen, ComponentType> = {
  helpCountdown: HelpCountdownScreen,
  call: TabletCallScreen,
  help: HelpScreen,
  meeting: MeetingScreen,
  reminder: ReminderOverlay,
  timer: TimerScreen,
  checkIn: CheckInScreen,
  newMessage: NewMessageScreen,
  callFamily: CallFamilyScreen,
  photos: PhotoViewerScreen,
  companion: CompanionScreen,
  music: MusicPlayerScreen,
  classes: ClassesScreen,
  recentMessages: RecentMessagesScreen,
  setupChecklist: SetupChecklistScreen,
  night: NightScreen,
  slideshow: SlideshowScreen,
  home: RecipientHomeScreen,
};

/** A component of its own, so that background work does not render the screen again. */
function TabletRuntime(): null {
  useTabletRuntime();
  return null;
}

export function TabletRoot(): ReactNode {
  const activeScreen = useAtomValue(activeScreenAtom);
  const recordTouch = useSetAtom(recordTouchAtom);
  const recordActivity = useSetAtom(recordActivityAtom);
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const hasSynced = useAtomValue(tabletProfileAtom) !== null;
  const Screen = SCREEN_COMPONENTS[activeScreen];
  const isNightScreen = activeScreen === 'night';

  // Idle time counts from start-up, and again from the first sync, which may correct the clock.
  useLayoutEffect(() => recordActivity(), [hasSynced, recordActivity]);

  useEffect(() => {
    // Android's back button would otherwise leave the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View
      className="flex-1 bg-page"
      testID={`tablet-screen-${activeScreen}`}
      onStartShouldSetResponderCapture={() => {
        if (!isNightScreen) recordTouch();
        return false;
      }}
      // Waking at the start of a touch would unmount the night screen's Help button mid-press.
      onStartShouldSetResponder={() => isNightScreen}
      onResponderRelease={() => {
        recordTouch();
        recordDismissal();
      }}
    >
      <TabletRuntime />
      <ScreenFrame screen={activeScreen}>
        <Screen />
      </ScreenFrame>
      <TapBlocker />
    </View>
  );
}
