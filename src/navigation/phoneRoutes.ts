import type { StaticParamList } from '@react-navigation/native';

import { accountRoutes } from '@/screens/phone/account/routes';
import { alertRoutes } from '@/screens/phone/alerts/routes';
import { callRoutes } from '@/screens/phone/calls/routes';
import { checkInRoutes } from '@/screens/phone/checkIns/routes';
import { contactRoutes } from '@/screens/phone/contacts/routes';
import { familyAnswerRoutes } from '@/screens/phone/familyAnswers/routes';
import { meetingRoutes } from '@/screens/phone/meetings/routes';
import { messageRoutes } from '@/screens/phone/messages/routes';
import { musicRoutes } from '@/screens/phone/music/routes';
import { photoRoutes } from '@/screens/phone/photos/routes';
import { reminderRoutes } from '@/screens/phone/reminders/routes';
import { settingsRoutes } from '@/screens/phone/settings/routes';
import { tabletRoutes } from '@/screens/phone/tablets/routes';

/** Screens that open inside whichever tab is selected, above the tab bar. */
export const tabbedScreens = {
  ...tabletRoutes.tabbed,
  ...alertRoutes.tabbed,
  ...accountRoutes.tabbed,
  ...callRoutes.tabbed,
  ...checkInRoutes.tabbed,
  ...contactRoutes.tabbed,
  ...familyAnswerRoutes.tabbed,
  ...meetingRoutes.tabbed,
  ...messageRoutes.tabbed,
  ...musicRoutes.tabbed,
  ...photoRoutes.tabbed,
  ...reminderRoutes.tabbed,
  ...settingsRoutes.tabbed,
};

/** Screens that cover the tab bar: forms, the message thread and calls. */
export const fullScreens = {
  ...tabletRoutes.fullScreen,
  ...alertRoutes.fullScreen,
  ...accountRoutes.fullScreen,
  ...callRoutes.fullScreen,
  ...checkInRoutes.fullScreen,
  ...contactRoutes.fullScreen,
  ...familyAnswerRoutes.fullScreen,
  ...meetingRoutes.fullScreen,
  ...messageRoutes.fullScreen,
  ...musicRoutes.fullScreen,
  ...photoRoutes.fullScreen,
  ...reminderRoutes.fullScreen,
  ...settingsRoutes.fullScreen,
};

export type PhoneParamList = StaticParamList<{
  config: { screens: typeof tabbedScreens & typeof fullScreens };
}>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation merges this declaration.
    interface RootParamList extends PhoneParamList {}
  }
}
