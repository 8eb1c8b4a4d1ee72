import { SubscriptionPlanScreen } from '../subscription/SubscriptionPlanScreen';
import { AccountOverviewScreen } from './AccountOverviewScreen';

export const accountRoutes = {
  tabbed: { AccountOverview: AccountOverviewScreen },
  fullScreen: { Subscription: SubscriptionPlanScreen },
};
