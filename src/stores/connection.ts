import { atom } from 'jotai';

import type { RealtimeConnection } from '@/services/core/types';

/** The session's socket. Null before the session's root has mounted. */
export const realtimeConnectionAtom = atom<RealtimeConnection | null>(null);

/** Becomes true on each reconnection, which is when unsent work should be retried. */
export const isSocketConnectedAtom = atom(false);

export const hasNetworkAtom = atom(true);

/** True when the socket has been down for longer than an ordinary reconnection takes. */
export const isServerUnreachableAtom = atom(false);

export const isOfflineAtom = atom((get) => !get(hasNetworkAtom) || get(isServerUnreachableAtom));
