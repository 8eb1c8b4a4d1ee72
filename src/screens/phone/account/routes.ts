import { SubscriptionPlanScreen } from '../subscription/SubscriptionPlanScreen';
import { AccountOverviewScreen } from './AccountOverviewScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export const accountRoutes = {
  tabbed: { AccountOverview: AccountOverviewScreen },
  fullScreen: { Subscription: SubscriptionPlanScreen, DeleteAccount: DeleteAccountScreen },
};
