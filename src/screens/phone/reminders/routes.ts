import { AllRemindersScreen } from './AllRemindersScreen';
import { DailyRemindersScreen } from './DailyRemindersScreen';
import { ReminderFormScreen } from './ReminderFormScreen';

export const reminderRoutes = {
  tabbed: { Reminders: DailyRemindersScreen, AllReminders: AllRemindersScreen },
  fullScreen: { ReminderForm: ReminderFormScreen },
};
