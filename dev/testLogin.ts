import type { Services } from '@/services/types';
import type { Credentials } from '@/stores/session';

import type { LaunchOptions } from './launchOptions';

async function requestToken(url: string, body: object): Promise<string> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}`);
  return ((await response.json()) as { token: string }).token;
}

async function requestCredentials(options: LaunchOptions): Promise<Credentials | null> {
  const { apiUrl, loginEmail, tabletId } = options;
  if (loginEmail) {
    const token = await requestToken(`${apiUrl}/dev/login`, { email: loginEmail });
    return { session: { kind: 'account' }, token };
  }
  if (tabletId) {
    const token = await requestToken(`${apiUrl}/dev/tablets/${tabletId}/login`, {});
    return { session: { kind: 'device', tabletId }, token };
  }
  return null;
}

/** Starts the device afresh as the account or tablet that the page's address names, if any. */
export async function applyTestLogin(services: Services, options: LaunchOptions): Promise<void> {
  const credentials = await requestCredentials(options);
  if (!credentials) return;
  await services.storage.clear();
  await services.tokenStore.writeToken(JSON.stringify(credentials));

  // A reload then keeps the device's state.
  const url = new URL(window.location.href);
  url.searchParams.delete('login');
  url.searchParams.delete('tablet');
  window.history.replaceState(null, '', url);
}
