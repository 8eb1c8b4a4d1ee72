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

/** Holds the hardware in the state that a care tablet needs, and reports its status. */
export function useDeviceRuntime(): void {
  const { device, crashReporter } = useServices();
  const activeScreen = useAtomValue(activeScreenAtom);
  const isCallActive = useAtomValue(isCallActiveAtom);
  const { volume } = useAtomValue(tabletSettingsAtom);
  const isDimmed = activeScreen === 'night';

  useHeartbeat();
  // The volume keys, a resume and the end of a call each undo one of these, so all are reapplied.
  usePeriodicTask(
    () => device.setSystemVolume(volume),
    REAPPLY_INTERVAL_MS,
    `${volume}/${activeScreen}`,
  );
  usePeriodicTask(() => device.setKeepAwake(true), REAPPLY_INTERVAL_MS, isCallActive);
  usePeriodicTask(() => device.setDimmed(isDimmed), REAPPLY_INTERVAL_MS, isDimmed);

  useEffect(() => {
    device.setFullScreen(true).catch(crashReporter.reportError);
    return () => {
      Promise.all([
        device.setFullScreen(false),
        device.setKeepAwake(false),
        device.setDimmed(false),
      ]).catch(crashReporter.reportError);
    };
  }, [device, crashReporter]);
}
