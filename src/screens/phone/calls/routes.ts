import { CallLogScreen } from './CallLogScreen';
import { StartCallScreen } from './StartCallScreen';

export const callRoutes = {
  tabbed: { CallLog: CallLogScreen },
  fullScreen: { Call: StartCallScreen },
};
