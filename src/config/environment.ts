interface Environment {
  apiUrl: string;
  bugsnagApiKey: string | undefined;
}

/** Expo inlines `EXPO_PUBLIC_` variables when it builds the bundle. */
export function readEnvironment(): Environment {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}
