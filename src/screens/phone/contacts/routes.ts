export const contactRoutes = { tabbed: {}, fullScreen: {} };
