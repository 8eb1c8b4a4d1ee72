export const musicRoutes = { tabbed: {}, fullScreen: {} };
