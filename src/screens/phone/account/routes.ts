import { AccountOverviewScreen } from './AccountOverviewScreen';

export const accountRoutes = { tabbed: { AccountOverview: AccountOverviewScreen }, fullScreen: {} };
