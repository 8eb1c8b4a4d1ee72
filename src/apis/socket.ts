import { io } from 'socket.io-client';
import { z } from 'zod';

import { ApiRefusalError } from '@/common/errors';
import type { RealtimeConnection, SocketAuth } from '@/services/core/types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 10_000;

const acceptanceSchema = z.object({ ok: z.literal(true), data: z.unknown().optional() });

export function connectSocket(
  apiUrl: string,
  loadAuth: () => Promise<SocketAuth>,
): RealtimeConnection {
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendAuth) => void loadAuth().then(sendAuth, () => sendAuth({})),
  });

  // Socket.IO backs off and reconnects after a network failure, but not after a refusal.
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;
  function reconnectAfterRefusal(): void {
    if (socket.active) return;
    clearTimeout(reconnectTimeoutId);
    reconnectTimeoutId = setTimeout(() => socket.connect(), Math.random() * MAX_RECONNECT_DELAY_MS);
  }
  socket.on('connect_error', reconnectAfterRefusal);
  socket.on('disconnect', reconnectAfterRefusal);

  return {
    subscribe(eventName, listener) {
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },
    async request(eventName, payload) {
      if (!socket.connected)
        throw new Error(`Cannot emit ${eventName}: the socket is disconnected`);
      const reply: unknown = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(eventName, payload);
      const acceptance = acceptanceSchema.safeParse(reply).data;
      if (!acceptance) throw new ApiRefusalError(reply);
      return acceptance.data;
    },
    close() {
      socket.off();
      clearTimeout(reconnectTimeoutId);
      socket.disconnect();
    },
  };
}
