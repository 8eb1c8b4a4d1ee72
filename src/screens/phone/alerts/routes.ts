import { AlertListScreen } from './AlertListScreen';
import { AlertPreferencesScreen } from './AlertPreferencesScreen';

export const alertRoutes = {
  tabbed: { AlertList: AlertListScreen, AlertPreferences: AlertPreferencesScreen },
  fullScreen: {},
};
