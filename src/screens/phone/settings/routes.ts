import { TabletSettingsScreen } from './TabletSettingsScreen';

export const settingsRoutes = { tabbed: { TabletSettings: TabletSettingsScreen }, fullScreen: {} };
