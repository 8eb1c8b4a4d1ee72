import { randomUUID } from 'node:crypto';

import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Credentials } from '@/stores/session';

import { ApiServer } from './apiServer';

export { expect } from '@playwright/test';

export const TIMEZONE = 'America/New_York';

/** Every test starts here: Monday, March 1, 2027, 8:50 AM in New York. */
export const START_TIME = '2027-03-01T08:50:00-05:00';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1280, height: 800 };

export interface TestAccount {
  email: string;
  token: string;
  request<Reply>(method: string, path: string, body?: object): Promise<Reply>;
}

export interface TestFamily {
  owner: TestAccount;
  tabletId: string;
  deviceToken: string;
}

interface Fixtures {
  api: ApiServer;
  createAccount(displayName: string): Promise<TestAccount>;
  /** Creates Dana's account and Ruth's paired tablet. */
  createFamily(tier: 'free' | 'plus'): Promise<TestFamily>;
  /** Opens the app in a browser context of its own; without credentials, as a fresh install. */
  openDevice(credentials: Credentials | null, options: BrowserContextOptions): Promise<Page>;
  openPhone(account?: TestAccount, options?: BrowserContextOptions): Promise<Page>;
  openTablet(family?: TestFamily, options?: BrowserContextOptions): Promise<Page>;
  /** Sets the server's clock. Connected devices follow it. */
  setTime(instant: string): Promise<void>;
  advanceTime(durationS: number): Promise<void>;
}

/** Home's tiles move as the first replies arrive, and a click made meanwhile can miss its tile. */
async function waitForFirstSync(tablet: Page): Promise<void> {
  await tablet.waitForFunction(() => {
    const profile = JSON.parse(localStorage.getItem('device/storage/profile') ?? 'null');
    const keys = profile?.tier === 'plus' ? ['inbox', 'meetingSchedule'] : ['profile', 'inbox'];
    return keys.every((key) => localStorage.getItem(`device/storage/${key}`) !== null);
  });
}

export const test = base.extend<Fixtures, { workerApi: ApiServer }>({
  workerApi: [
    async ({}, use, { parallelIndex }) => {
      const server = await ApiServer.launch({ databaseSuffix: `e2e_${parallelIndex}` });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  api: async ({ workerApi }, use) => {
    await workerApi.request('POST', '/dev/clock', { now: START_TIME });
    await use(workerApi);
  },

  setTime: ({ api }, use) => use((now) => api.request('POST', '/dev/clock', { now })),

  advanceTime: ({ api }, use) =>
    use((durationS) => api.request('POST', '/dev/clock', { advance_s: durationS })),

  createAccount: ({ api }, use) =>
    use(async (displayName) => {
      const email = `${randomUUID()}@example.com`;
      const body = { email, display_name: displayName };
      const { token } = await api.request<{ token: string }>('POST', '/dev/login', body);
      return {
        email,
        token,
        request: (method, path, json) => api.request(method, path, json, token),
      };
    }),

  createFamily: ({ api, createAccount }, use) =>
    use(async (tier) => {
      const owner = await createAccount('Dana');
      const body = { owner_email: owner.email, recipient_name: 'Ruth', timezone: TIMEZONE, tier };
      const tablet = await api.request<{ tablet_id: string; token: string }>(
        'POST',
        '/dev/tablets',
        body,
      );
      return { owner, tabletId: tablet.tablet_id, deviceToken: tablet.token };
    }),

  openDevice: async ({ api, browser, baseURL }, use) => {
    const pages: Page[] = [];
    await use(async (credentials, options) => {
      const localStorage = credentials
        ? [{ name: 'device/credentials', value: JSON.stringify(credentials) }]
        : [];
      const context = await browser.newContext({
        timezoneId: TIMEZONE,
        permissions: ['camera', 'microphone'],
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => console.error(error));
      await page.goto(`/?${new URLSearchParams({ device: 'device', api: api.url })}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  openPhone: ({ openDevice }, use) =>
    use((account, options) =>
      openDevice(account ? { session: { kind: 'account' }, token: account.token } : null, {
        viewport: PHONE_VIEWPORT,
        ...options,
      }),
    ),

  openTablet: ({ openDevice }, use) =>
    use(async (family, options) => {
      const contextOptions = { viewport: TABLET_VIEWPORT, ...options };
      if (!family) return openDevice(null, contextOptions);
      const session = { kind: 'device', tabletId: family.tabletId } as const;
      const tablet = await openDevice({ session, token: family.deviceToken }, contextOptions);
      await waitForFirstSync(tablet);
      return tablet;
    }),
});
