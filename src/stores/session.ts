import { atom } from 'jotai';
import { z } from 'zod';

import { wipeDeviceData } from '@/services/wipeDeviceData';

import { closeStorageAtom, createPersistedAtom } from './persistence';
import { servicesAtom } from './services';

const sessionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('account') }),
  z.object({ kind: z.literal('device'), tabletId: z.string() }),
]);
const credentialsSchema = z.object({ session: sessionSchema, token: z.string() });

export type Session = z.infer<typeof sessionSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

/**
 * Stored twice: beside the token, and in ordinary storage. A tablet stays paired and keeps
 * reminding while either of the two can be read.
 */
export const sessionAtom = createPersistedAtom<Session | null>(
  'session',
  sessionSchema.nullable(),
  null,
);

/** True from "Set up this tablet" on, so that an unpaired tablet starts on Pairing. */
export const isTabletModeAtom = createPersistedAtom('isTabletMode', z.boolean(), false);

/** Null when signed out, and while the secure store cannot be read. */
export const authTokenAtom = atom<string | null>(null);

/** Once true, `App` replaces the store and the query cache with empty ones. */
export const hasSessionEndedAtom = atom(false);

const isSessionEndingAtom = atom(false);

/** The ID of the tablet that this device is paired as. Read it only on tablet screens. */
export const pairedTabletIdAtom = atom((get) => {
  const session = get(sessionAtom);
  if (session?.kind !== 'device') throw new Error('pairedTabletIdAtom needs a device session');
  return session.tabletId;
});

/** Corrupt credentials read as none, so that the API's 401 leads to pairing or signing in again. */
function parseCredentials(storedCredentials: string | null): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(storedCredentials ?? ''));
  } catch {
    return null;
  }
}

/** Returns the token, reading the secure store if needed. Rejects when that read fails. */
export const loadAuthTokenAtom = atom(null, async (get, set): Promise<string | null> => {
  const loadedToken = get(authTokenAtom);
  if (loadedToken !== null) return loadedToken;
  const credentials = parseCredentials(await get(servicesAtom).tokenStore.readToken());
  if (credentials === null) return null;
  const { session, token } = credentials;
  set(authTokenAtom, token);
  await set(sessionAtom, session);
  return token;
});

export const startSessionAtom = atom(null, async (get, set, credentials: Credentials) => {
  await get(servicesAtom).tokenStore.writeToken(JSON.stringify(credentials));
  set(authTokenAtom, credentials.token);
  await set(sessionAtom, credentials.session);
});

/** Signs a phone out or unpairs a tablet, and deletes everything that it stored. */
export const endSessionAtom = atom(null, async (get, set) => {
  const session = get(sessionAtom);
  if (session === null || get(isSessionEndingAtom)) return;
  set(isSessionEndingAtom, true);
  const services = get(servicesAtom);
  const deletions = [
    services.tokenStore.deleteToken(),
    set(closeStorageAtom),
    wipeDeviceData(services),
  ];
  await Promise.all(deletions.map((result) => result.catch(services.crashReporter.reportError)));
  set(hasSessionEndedAtom, true);
});
