import { TabletListScreen } from './TabletListScreen';

export const tabletRoutes = { tabbed: { TabletList: TabletListScreen }, fullScreen: {} };
