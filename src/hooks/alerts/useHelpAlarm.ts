import { useEffect } from 'react';
import { Vibration } from 'react-native';

import { SECOND_MS } from '@/domain/time';

import { useServices } from '../useServices';

const ALARM_INTERVAL_MS = 4 * SECOND_MS;

/** Chimes and vibrates repeatedly for as long as the caller is mounted. */
export function useHelpAlarm(): void {
  const { sounds, crashReporter } = useServices();

  useEffect(() => {
    function playAlarm(): void {
      Vibration.vibrate();
      sounds.playSound('chime').catch(crashReporter.reportError);
    }
    playAlarm();
    const intervalId = setInterval(playAlarm, ALARM_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      sounds.stopSound('chime');
    };
  }, [sounds, crashReporter]);
}
