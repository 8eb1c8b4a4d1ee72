export const messageRoutes = { tabbed: {}, fullScreen: {} };
