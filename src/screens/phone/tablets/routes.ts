import { TabletHomeScreen } from './home/TabletHomeScreen';
import { TabletDetailsScreen } from './management/TabletDetailsScreen';
import { PairTabletScreen } from './setup/PairTabletScreen';
import { TabletSetupScreen } from './setup/TabletSetupScreen';
import { TabletListScreen } from './TabletListScreen';

export const tabletRoutes = {
  tabbed: { TabletList: TabletListScreen, TabletHome: TabletHomeScreen },
  fullScreen: {
    TabletSetup: TabletSetupScreen,
    PairTablet: PairTabletScreen,
    TabletDetails: TabletDetailsScreen,
  },
};
