export const callRoutes = { tabbed: {}, fullScreen: {} };
