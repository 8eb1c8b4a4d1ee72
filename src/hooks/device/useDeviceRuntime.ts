import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import { activeScreenAtom } from '@/stores/activeScreen';
import { isCallActiveAtom } from '@/stores/call';
import { tabletSettingsAtom } from '@/stores/tablet';

import { useServices } from '../useServices';
import { useHeartbeat } from './useHeartbeat';
import { usePeriodicTask } from './usePeriodicTask';

const REAPPLY_INTERVAL_MS = 30 * SECOND_MS;
/** Below Android's shortest screen timeout (15 s): a screen that has slept stops the timers. */
const KEEP_AWAKE_INTERVAL_MS = 10 * SECOND_MS;
/** A call answers itself, so its ring must be audible whatever the caregiver's setting. */
const MIN_CALL_VOLUME_PERCENT = 30;

/** Holds the hardware in the state that a care tablet needs, and reports its status. */
export function useDeviceRuntime(): void {
  const { device, crashReporter } = useServices();
  const activeScreen = useAtomValue(activeScreenAtom);
  const isCallActive = useAtomValue(isCallActiveAtom);
  const settings = useAtomValue(tabletSettingsAtom);
  const volume = Math.max(settings.volume, isCallActive ? MIN_CALL_VOLUME_PERCENT : 0);
  const isDimmed = activeScreen === 'night';

  useHeartbeat();
  // The volume keys, a resume and the end of a call each undo one of these, so all are reapplied.
  usePeriodicTask(
    () => device.setSystemVolume(volume),
    REAPPLY_INTERVAL_MS,
    `${volume}/${activeScreen}`,
  );
  usePeriodicTask(() => device.setKeepAwake(true), KEEP_AWAKE_INTERVAL_MS, isCallActive);
  usePeriodicTask(() => device.setDimmed(isDimmed), REAPPLY_INTERVAL_MS, isDimmed);

  useEffect(
    () => () => {
      Promise.all([device.setKeepAwake(false), device.setDimmed(false)]).catch(
        crashReporter.reportError,
      );
    },
    [device, crashReporter],
  );
}
