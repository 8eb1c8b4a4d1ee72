/** Holds the session or device token. `readToken` rejects when the store cannot be read. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  readAll(): Promise<Record<string, string>>;
  writeItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SpeechSynthesis {
  /** Resolves when the utterance finishes, fails or is stopped. */
  speak(text: string): Promise<void>;
  stopSpeaking(): void;
}

export type SoundName = 'chime' | 'ringtone';

export interface SoundPlayer {
  /** Resolves when the sound finishes or is stopped; a looping sound only when it is stopped. */
  playSound(name: SoundName, options?: { isLooping: boolean }): Promise<void>;
  stopSound(name: SoundName): void;
}

export interface Haptics {
  playTap(): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface Clock {
  /** The device's own time in epoch milliseconds, before correction by the server's offset. */
  getTime(): number;
}

export type SocketAuth = { token: string | null; revision?: string } | { pairing_secret: string };

export interface RealtimeConnection {
  /** Also delivers `connect` and `disconnect`. Returns the unsubscribe function. */
  subscribe(eventName: string, listener: (payload: unknown) => void): () => void;
  /**
   * Emits an event and resolves with its acknowledgement. Rejects with `ApiRefusalError` when the
   * server refuses it, and with a plain error when disconnected or on timeout.
   */
  request(eventName: string, payload: object): Promise<unknown>;
  close(): void;
}

export interface CoreServices {
  apiUrl: string;
  /** Opens a connection that reconnects by itself, calling `loadAuth` before each attempt. */
  connectRealtime(loadAuth: () => Promise<SocketAuth>): RealtimeConnection;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  speechSynthesis: SpeechSynthesis;
  sounds: SoundPlayer;
  haptics: Haptics;
  crashReporter: CrashReporter;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
