import { AlertListScreen } from './AlertListScreen';

export const alertRoutes = { tabbed: { AlertList: AlertListScreen }, fullScreen: {} };
