import { useEffect } from 'react';

import { useServices } from '../useServices';

export function useRingtone(isRinging: boolean): void {
  const { sounds, crashReporter } = useServices();

  useEffect(() => {
    if (!isRinging) return;
    sounds.playSound('ringtone', { isLooping: true }).catch(crashReporter.reportError);
    return () => sounds.stopSound('ringtone');
  }, [isRinging, sounds, crashReporter]);
}
