export const checkInRoutes = { tabbed: {}, fullScreen: {} };
