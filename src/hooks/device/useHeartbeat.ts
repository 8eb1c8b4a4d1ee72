import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import { isSocketConnectedAtom, realtimeConnectionAtom } from '@/stores/connection';
import { batteryAtom, permissionsAtom, refreshDeviceStatusAtom } from '@/stores/device';
import { voiceModeAtom } from '@/stores/voice';

import { useServices } from '../useServices';
import { usePeriodicTask } from './usePeriodicTask';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** Reports the device's status every 30 seconds, and at once when it changes or reconnects. */
export function useHeartbeat(): void {
  const { device } = useServices();
  const refreshDeviceStatus = useSetAtom(refreshDeviceStatusAtom);
  const connection = useAtomValue(realtimeConnectionAtom);
  const isSocketConnected = useAtomValue(isSocketConnectedAtom);
  const battery = useAtomValue(batteryAtom);
  const heartbeat = {
    battery_level: battery?.percent ?? null,
    is_charging: battery?.isCharging ?? null,
    permissions: useAtomValue(permissionsAtom) ?? {},
    voice_mode: useAtomValue(voiceModeAtom),
  };

  async function sendHeartbeat(): Promise<void> {
    // A lost heartbeat needs no handling: the next one replaces it.
    if (isSocketConnected) await connection?.request('heartbeat', heartbeat).catch(() => null);
  }

  usePeriodicTask(refreshDeviceStatus, HEARTBEAT_INTERVAL_MS);
  usePeriodicTask(
    sendHeartbeat,
    HEARTBEAT_INTERVAL_MS,
    JSON.stringify([isSocketConnected, heartbeat]),
  );
  useEffect(
    () => device.subscribeToPowerChanges(() => void refreshDeviceStatus()),
    [device, refreshDeviceStatus],
  );
}
