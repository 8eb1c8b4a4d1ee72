export interface LaunchOptions {
  /** Each name has its own storage, so one browser can be several devices. */
  deviceName: string;
  apiUrl: string;
  /** Signs in as this account without a code. */
  loginEmail: string | null;
  /** Pairs as this tablet without a code. */
  tabletId: string | null;
  /** False shows the subscription screen as a release does, without store billing. */
  hasBilling: boolean;
}

/** Reads `?device=`, `?api=`, `?login=`, `?tablet=` and `?billing=none` from the page's address. */
export function readLaunchOptions(): LaunchOptions {
  const parameters = new URLSearchParams(window.location.search);
  return {
    deviceName: parameters.get('device') ?? 'phone',
    apiUrl: parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    loginEmail: parameters.get('login'),
    tabletId: parameters.get('tablet'),
    hasBilling: parameters.get('billing') !== 'none',
  };
}
