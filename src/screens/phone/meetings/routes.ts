export const meetingRoutes = { tabbed: {}, fullScreen: {} };
