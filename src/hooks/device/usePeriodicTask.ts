import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../useServices';

/** Runs `task` on mount, every `intervalMs`, when the app resumes and when `rerunKey` changes. */
export function usePeriodicTask(
  task: () => Promise<unknown>,
  intervalMs: number,
  rerunKey?: unknown,
): void {
  const { crashReporter } = useServices();
  const runTask = useEffectEvent(() => void task().catch(crashReporter.reportError));

  useEffect(() => {
    runTask();
    const intervalId = setInterval(() => runTask(), intervalMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runTask();
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs, rerunKey]);
}
