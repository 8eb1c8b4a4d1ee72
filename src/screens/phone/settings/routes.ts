export const settingsRoutes = { tabbed: {}, fullScreen: {} };
