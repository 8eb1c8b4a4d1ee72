export const familyAnswerRoutes = { tabbed: {}, fullScreen: {} };
