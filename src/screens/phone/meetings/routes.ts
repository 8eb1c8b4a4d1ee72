import { MeetingFormScreen } from './MeetingFormScreen';
import { MeetingListScreen } from './MeetingListScreen';

export const meetingRoutes = {
  tabbed: { Meetings: MeetingListScreen },
  fullScreen: { MeetingForm: MeetingFormScreen },
};
