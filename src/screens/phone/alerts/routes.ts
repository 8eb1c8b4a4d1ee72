import { AlertListScreen } from './AlertListScreen';
import { AlertPreferencesScreen } from './AlertPreferencesScreen';
import { TabletAlertsScreen } from './TabletAlertsScreen';

export const alertRoutes = {
  tabbed: {
    AlertList: AlertListScreen,
    AlertPreferences: AlertPreferencesScreen,
    TabletAlerts: TabletAlertsScreen,
  },
  fullScreen: {},
};
