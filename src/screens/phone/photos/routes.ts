export const photoRoutes = { tabbed: {}, fullScreen: {} };
