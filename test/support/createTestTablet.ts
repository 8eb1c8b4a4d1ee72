import type { DeviceRead, SettingsRead } from '@/apis/generated/types.gen';
import { zFeature } from '@/apis/generated/zod.gen';
import { tabletProfileAtom, tabletSettingsAtom } from '@/stores/tablet';

import type { TestServices } from '../services';
import { createTestApp, DEVICE_SESSION, TABLET_ID } from './render';

export const OWNER_ID = '3f2a9c1e-8b4d-4e6f-a1c7-5d9e0b2f7a38';
export const FREE_FEATURES: DeviceRead['features'] = ['slideshow', 'text_messages', 'reminders'];

/** Ruth's Plus tablet in New York. */
export function buildDevice(overrides: Partial<DeviceRead> = {}): DeviceRead {
  return {
    id: TABLET_ID,
    recipient_name: 'Ruth',
    timezone: 'America/New_York',
    weather_city: 'Albany',
    tier: 'plus',
    plus_expires_at: null,
    features: zFeature.options,
    free_features: FREE_FEATURES,
    paired_at: '2026-12-01T12:00:00Z',
    contacts: [{ account_id: OWNER_ID, display_name: 'Dana', role: 'owner', auto_answer: true }],
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<SettingsRead> = {}): SettingsRead {
  return {
    tablet_id: TABLET_ID,
    home_message: '',
    home_message_author_name: null,
    home_message_ends_on: null,
    slide_interval_s: 10,
    shuffle: true,
    show_clock: true,
    idle_delay_s: 120,
    night_start: '21:00:00',
    night_end: '07:00:00',
    volume: 80,
    wake_enabled: true,
    companion_enabled: true,
    emergency_number: '911',
    temperature_unit: 'fahrenheit',
    ...overrides,
  };
}

interface TestTabletOptions {
  device?: Partial<DeviceRead>;
  settings?: Partial<SettingsRead>;
  services?: TestServices;
}

/** A paired tablet that has synced its profile and settings. */
export async function createTestTablet({ device, settings, services }: TestTabletOptions = {}) {
  const app = await createTestApp(DEVICE_SESSION, services);
  await app.store.set(tabletProfileAtom, buildDevice(device));
  await app.store.set(tabletSettingsAtom, buildSettings(settings));
  return app;
}
