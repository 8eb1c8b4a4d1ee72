import { randomUUID } from 'node:crypto';

import type { CoreServices, RealtimeConnection } from '@/services/core/types';

export const TEST_API_URL = 'http://api.test';

type Listener = (payload: unknown) => void;

/** A socket that stays disconnected until a test emits `connect`. */
class FakeRealtimeConnection implements RealtimeConnection {
  private readonly listeners = new Set<{ eventName: string; listener: Listener }>();

  readonly request = jest.fn(
    async (_eventName: string, _payload: object): Promise<unknown> => ({}),
  );
  readonly close = jest.fn();

  get listenerCount() {
    return this.listeners.size;
  }

  subscribe(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return () => void this.listeners.delete(entry);
  }

  /** Delivers an event from the server. */
  emit(eventName: string, payload?: unknown) {
    for (const entry of [...this.listeners]) {
      if (entry.eventName === eventName) entry.listener(payload);
    }
  }
}

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    readAll: async () => Object.fromEntries(items),
    writeItem: async (key: string, item: string) => void items.set(key, item),
    clear: async () => items.clear(),
  };
}

function createMemoryTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token: string) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isNetworkConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isNetworkConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected: boolean) {
      isNetworkConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

/** Stands still until a test sets it. Starts on Monday, January 11, 2027, 9:41 AM in New York. */
function createFakeClock() {
  let currentTime = Date.parse('2027-01-11T14:41:00Z');
  return {
    getTime: () => currentTime,
    setTime: (time: number | string) => void (currentTime = new Date(time).getTime()),
  };
}

export function createTestCoreServices() {
  const socket = new FakeRealtimeConnection();
  const services = {
    apiUrl: TEST_API_URL,
    connectRealtime: () => socket,
    tokenStore: createMemoryTokenStore(),
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    speechSynthesis: { speak: jest.fn(async (_text: string) => {}), stopSpeaking: jest.fn() },
    sounds: { playSound: jest.fn(async (_name: string) => {}), stopSound: jest.fn() },
    haptics: { playTap: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    clock: createFakeClock(),
    createId: (): string => randomUUID(),
  } satisfies CoreServices;
  return { ...services, socket };
}
