export const reminderRoutes = { tabbed: {}, fullScreen: {} };
